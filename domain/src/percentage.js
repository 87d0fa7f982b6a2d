/** Rounds down, so that 100 means `count === total`. Returns null when `total` is 0. */
export function getPercentage(count, total) {
  return total === 0 ? null : Math.floor((count * 100) / total);
}
