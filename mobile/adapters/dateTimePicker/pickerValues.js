// A time is picked in UTC, where every time of day exists exactly once. A date is picked at noon in
// the device's zone: Android applies the limits in that zone whatever `timeZoneName` says, and no
// clock change moves noon to another day.

function parseLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Converts 'YYYY-MM-DD' and 'HH:mm' strings to the props of the native picker. */
export function buildNativeProps({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: parseLocalNoon(value),
    minimumDate: minimumDate ? parseLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? parseLocalNoon(maximumDate) : undefined,
  };
}

export function formatPickedValue(mode, date) {
  if (mode === 'time') return date.toISOString().slice(11, 16);
  const utcMidnightMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnightMs).toISOString().slice(0, 10);
}

export function clampValue({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time') return value;
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}
