import stringifySorted from 'safe-stable-stringify';

/** Groups `items` into a Map by `getKey(item)`, in order. Node 20 has no `Map.groupBy`. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Ascending comparator for numbers, ISO timestamps, dates and times of day. */
export function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Compares two JSON values. Key order and undefined properties are ignored, as in `jsonb`. */
export function isEqualJson(first, second) {
  return first === second || stringifySorted(first) === stringifySorted(second);
}
