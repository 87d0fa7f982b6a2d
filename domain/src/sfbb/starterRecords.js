import { CHECK_PHASES, SAFE_METHOD_SECTIONS } from '../codes.js';
import { buildBilingualFields } from '../translations.js';
import { CHECK_ITEMS_BY_PHASE } from './content/checkItems.js';
import { CHILLING_METHODS } from './content/chillingMethods.js';
import { CLEANING_METHODS } from './content/cleaningMethods.js';
import { CONTROL_POINTS } from './content/controlPoints.js';
import { COOKING_METHODS } from './content/cookingMethods.js';
import { CROSS_CONTAMINATION_METHODS } from './content/crossContaminationMethods.js';
import { MANAGEMENT_METHODS } from './content/managementMethods.js';

const METHODS_BY_SECTION = {
  cross_contamination: CROSS_CONTAMINATION_METHODS,
  cleaning: CLEANING_METHODS,
  chilling: CHILLING_METHODS,
  cooking: COOKING_METHODS,
  management: MANAGEMENT_METHODS,
};

function listSafeMethodFields() {
  return SAFE_METHOD_SECTIONS.flatMap((section) =>
    METHODS_BY_SECTION[section].map(({ key, ...textsByField }) => ({
      presetKey: key,
      section,
      ...buildBilingualFields(textsByField),
      localProcedure: '',
      notRelevant: false,
      reviewedBy: null,
      reviewedAt: null,
      version: 1,
    })),
  ).map((fields, sortIndex) => ({ ...fields, sortIndex }));
}

function listCheckItemFields() {
  return CHECK_PHASES.flatMap((phase) =>
    CHECK_ITEMS_BY_PHASE[phase].map(({ key, label, linkedLog, safeMethodKey }, sortIndex) => ({
      presetKey: `${phase}_check_${key}`,
      sortIndex,
      phase,
      linkedLog,
      safeMethodKey,
      ...buildBilingualFields({ label }),
    })),
  );
}

function listControlPointFields() {
  return CONTROL_POINTS.map(({ key, linkedLog, ...textsByField }, sortIndex) => ({
    presetKey: `control_point_${key}`,
    sortIndex,
    linkedLog,
    ...buildBilingualFields(textsByField),
  }));
}

/**
 * Lists the records that every kitchen starts with, as `{ table, presetKey, fields }`.
 * `presetKey` is unique across tables, because record ids are derived from it.
 */
export function getStarterRecords() {
  const fieldsByTable = {
    safeMethods: listSafeMethodFields(),
    checkItems: listCheckItemFields(),
    controlPoints: listControlPointFields(),
  };
  return Object.entries(fieldsByTable).flatMap(([table, tableFields]) =>
    tableFields.map((fields) => ({ table, presetKey: fields.presetKey, fields })),
  );
}
