export const A4_POINTS = { width: 595, height: 842, margin: 28 };

/** The area inside the margins in CSS pixels, less a little height to spare. */
export const PAGE = { width: 718, height: 1036 };

export const SHEET_WIDTH = 794;
