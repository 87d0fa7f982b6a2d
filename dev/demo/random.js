// The Park–Miller linear congruential generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;
const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Creates a repeatable source of values. Every range includes both of its bounds. */
export function createRandom(seed) {
  let state = seed;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(min, max) {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    getMinutes: (min, max) => getInteger(min * 60, max * 60) / 60,
    getTemperature: (minC, maxC) => getInteger(Math.round(minC * 10), Math.round(maxC * 10)) / 10,
    selectItem: (items) => items[getInteger(0, items.length - 1)],
    createId: () => UUID_TEMPLATE.replaceAll('x', () => getInteger(0, 15).toString(16)),
  };
}
