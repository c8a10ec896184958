export const palette = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  ink: '#1C1C1E',
  muted: '#6B7280',
  // `muted` falls below 4.5:1 on a fill or a tint.
  slate: '#4B5563',
  bar: '#1F2937',
  onBar: '#D1D5DB',
  skyOnBar: '#93C5FD',
  scrim: 'rgba(17, 24, 39, 0.55)',
  blue: '#2563EB',
  blueTint: '#EFF6FF',
  green: '#047857',
  greenTint: '#D1FAE5',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  red: '#B91C1C',
  redTint: '#FEE2E2',
};

/** A text colour with the tint that it reads on. */
export const tones = {
  blue: { ink: palette.blue, tint: palette.blueTint },
  green: { ink: palette.green, tint: palette.greenTint },
  amber: { ink: palette.amber, tint: palette.amberTint },
  red: { ink: palette.red, tint: palette.redTint },
  grey: { ink: palette.slate, tint: palette.fill },
};

/** A category's colour as a background for dark text. */
export const washOf = (colour) => `${colour}1F`;

export const space = { gutter: 20, card: 16, gap: 12 };
export const radius = { input: 8, card: 12, sheet: 16, dialog: 20 };
export const shadow = '0 2px 4px rgba(0, 0, 0, 0.08)';

export const TOUCH_TARGET = 48;
export const TABLET_WIDTH = 768;
export const READING_WIDTH = 720;
