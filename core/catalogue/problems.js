/** Something the owner should know about a row that is still imported. */
export const rowRemark = (row, cause, params = {}) => ({
  row,
  code: `importing.problems.${cause}`,
  params,
  skipped: false,
});

/** Why a row is left out. A row has at most one of these. */
export const skippedRow = (row, cause, params) => ({ ...rowRemark(row, cause, params), skipped: true });
