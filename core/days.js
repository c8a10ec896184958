// Calendar days are YYYY-MM-DD text in the shop's own day. They never pass through UTC.
export const DATE_FORMATS = ['DD/MM/YYYY', 'MM/DD/YYYY', 'YYYY-MM-DD'];

const pad = (number, width) => String(number).padStart(width, '0');

export function localDay(instant) {
  const date = new Date(instant);
  return `${pad(date.getFullYear(), 4)}-${pad(date.getMonth() + 1, 2)}-${pad(date.getDate(), 2)}`;
}

/** Noon, because some zones skip midnight when their clocks change. */
export function noonOf(day) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function millisecondsToMidnight(instant) {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + 1) - date;
}
