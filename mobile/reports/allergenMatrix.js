import { ALLERGENS, getDishes, getDishNotes, getKitchen, getLocalDateTime } from '@apronlog/domain';
import { createDocumentLayout } from './layout/documentLayout.js';
import { createReportContext } from './reportContext.js';
import { describeOrigin } from './textBlocks.js';

const ALLERGEN_MARK = { text: 'X', style: 'heading' };

function buildDishRow(dish, { t }) {
  const { name, allergens, meta } = dish;
  return [
    { text: name, style: 'heading' },
    ...ALLERGENS.map((allergen) => allergens.includes(allergen) && ALLERGEN_MARK),
    [
      allergens.length === 0 && { text: t('records.values.noAllergens'), style: 'muted' },
      meta.hasConflict && { text: t('reports.matrix.conflict'), style: 'strong' },
      getDishNotes(dish),
    ],
  ];
}

/** Returns the `{ html, fileName, orientation }` of the matrix. See `createReportContext`. */
export function buildAllergenMatrix(source) {
  const context = createReportContext(source);
  const { t, formatters, recordSet, now } = context;
  const { date } = getLocalDateTime(now, getKitchen(recordSet).timeZone);
  const title = t('reports.matrix.title');
  const layout = createDocumentLayout(
    { orientation: 'landscape', title, dateText: formatters.formatDate(date) },
    context,
  );
  const rows = getDishes(recordSet).map((dish) => buildDishRow(dish, context));
  const table = {
    variant: 'matrix',
    title: t('reports.matrix.key', { mark: ALLERGEN_MARK.text }),
    note: `${t('allergens.freeFrom.caution')} ${describeOrigin(context)}`,
    columns: [
      { label: t('records.types.dishes'), weight: 5 },
      ...ALLERGENS.map((allergen) => ({
        label: t(`common.allergens.${allergen}`),
        align: 'center',
        isRotated: true,
      })),
      { label: t('reports.matrix.notes'), weight: 8 },
    ],
    rows: rows.length > 0 ? rows : [[t('allergens.empty.title')]],
    // A note that continues beside empty cells would read as a dish without allergens.
    repeatedCellCount: 1 + ALLERGENS.length,
  };
  const pages = layout.paginateSections([{ tables: layout.measureTables([table]) }]);
  return layout.renderDocument(pages, `${title} ${date}`);
}
