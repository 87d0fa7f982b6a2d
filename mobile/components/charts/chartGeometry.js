const TICK_STEPS_C = [1, 2, 5, 10, 20, 50];
const MAX_TICK_INTERVAL_COUNT = 4;
const VALUE_PADDING_C = 1;

/** Returns the linear function that maps the `domain` interval onto the `range` interval. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  const factor = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * factor;
}

/** Lists evenly spaced round values, ascending, whose ends enclose `valuesC` with a margin. */
export function listValueTicks(valuesC) {
  const minC = Math.min(...valuesC) - VALUE_PADDING_C;
  const maxC = Math.max(...valuesC) + VALUE_PADDING_C;
  const stepC = TICK_STEPS_C.find((step) => (maxC - minC) / step <= MAX_TICK_INTERVAL_COUNT);
  const firstIndex = Math.floor(minC / stepC);
  const length = Math.ceil(maxC / stepC) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * stepC);
}

function formatCoordinates(x, y) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(points) {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${formatCoordinates(x, y)}`)
    .join('');
}

/** Draws every dot in one path, because each SVG element is a native view. */
export function buildDotsPath(points, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  const circle = `${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  return points.map(({ x, y }) => `M${formatCoordinates(x - radius, y)}${circle}`).join('');
}
