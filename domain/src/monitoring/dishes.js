import { ALLERGENS } from '../codes.js';
import { getAllRecords } from '../records/queries.js';
import { matchesSearch, sortByText } from '../text.js';

/** A dish with conflicting versions contains the allergens of all of them, archived ones included. */
export function getDishAllergens(dish) {
  return ALLERGENS.filter((allergen) =>
    dish.meta.heads.some(({ payload }) => payload.allergens.includes(allergen)),
  );
}

/** Joins the notes of all conflicting versions, since each may name a different cereal or nut. */
export function getDishNotes(dish) {
  const notes = dish.meta.heads.map(({ payload }) => payload.notes).filter(Boolean);
  return [...new Set(notes)].join('\n');
}

/** Lists the allergens that `dish` would lose if its conflict were resolved to `keptPayload`. */
export function getOmittedAllergens(dish, keptPayload) {
  return getDishAllergens(dish).filter((allergen) => !keptPayload.allergens.includes(allergen));
}

/**
 * Lists the dishes by name, each with `getDishAllergens` as its `allergens`. A dish that one device
 * archived while another edited it may still be served, so it stays listed.
 */
export function getDishes(recordSet) {
  const dishes = getAllRecords(recordSet, 'dishes')
    .filter(({ meta }) => meta.heads.some(({ payload }) => !payload.archived))
    .map((dish) => ({ ...dish, archived: false, allergens: getDishAllergens(dish) }));
  return sortByText(dishes, ({ name }) => name);
}

/** Keeps the `dishes` whose name matches `query` and that contain none of `excludedAllergens`. */
export function filterDishes(dishes, { query = '', excludedAllergens = [] }) {
  return dishes.filter(
    (dish) =>
      matchesSearch(dish.name, query) &&
      !getDishAllergens(dish).some((allergen) => excludedAllergens.includes(allergen)),
  );
}
