import { groupBy } from '../collections.js';
import { getDayRecords, getLoadedDates, getRecords } from '../records/queries.js';
import { matchesSearch, normalizeText } from '../text.js';

const MAX_SUGGESTION_COUNT = 6;

/** Lists the supplier names that match `query`: the most recently delivered first, then contacts. */
export function getSupplierSuggestions(recordSet, query = '') {
  const deliveryNames = getLoadedDates(recordSet)
    .flatMap((date) => getDayRecords(recordSet, 'logEntries', date))
    .filter(({ type }) => type === 'delivery')
    .map(({ details }) => details.supplier)
    .reverse();
  const contactNames = getRecords(recordSet, 'contacts')
    .filter(({ type }) => type === 'supplier')
    .map(({ name }) => name);
  const spellingsByName = groupBy(new Set([...deliveryNames, ...contactNames]), normalizeText);
  return [...spellingsByName.values()]
    .map((spellings) => spellings.find((name) => contactNames.includes(name)) ?? spellings[0])
    .filter((name) => matchesSearch(name, query))
    .slice(0, MAX_SUGGESTION_COUNT);
}
