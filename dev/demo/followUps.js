import {
  buildActionFields,
  buildCorrectionReasonFields,
  buildCorrectionWrite,
  buildCreateWrite,
  buildRecheckFields,
  buildUpdateWrite,
  getActionSuggestions,
  getFlag,
  getRecordSubject,
} from '@apronlog/domain';
import { OWNER_NAME } from './data/staff.js';

/** Without a `description`, `input` gets the first suggested sentence of its `actionType`. */
export function createAction(delayMinutes, input) {
  function buildWrite(context, record) {
    const { recordSet, now, language } = context;
    const [suggestion] = getActionSuggestions(
      getRecordSubject(recordSet, record),
      input.actionType,
    );
    const fields = buildActionFields(recordSet, getFlag(recordSet, record, now), {
      description: suggestion[language],
      language,
      ...input,
    });
    return buildCreateWrite(context, 'correctiveActions', fields);
  }
  return { delayMinutes, buildWrite };
}

export function createRecheck(delayMinutes, recheckValueC) {
  function buildWrite(context, record) {
    const { recordSet, now, language } = context;
    const flag = getFlag(recordSet, record, now);
    const fields = buildRecheckFields(recordSet, flag, { recheckValueC, language });
    return buildCreateWrite(context, 'correctiveActions', fields);
  }
  return { delayMinutes, buildWrite };
}

export function createEdit(delayMinutes, changes) {
  return {
    delayMinutes,
    buildWrite: (context, record) => buildUpdateWrite(context, record, changes),
  };
}

export function createOwnerCorrection(delayMinutes, changes, reason) {
  const reasonFields = buildCorrectionReasonFields(reason, 'en');
  return {
    delayMinutes,
    staffName: OWNER_NAME,
    buildWrite: (context, record) => buildCorrectionWrite(context, record, changes, reasonFields),
  };
}

export function createCoolingCompletion(delayMinutes, endValueC) {
  function buildWrite(context, { id, businessDate }) {
    const fields = { logId: id, businessDate, endedAt: context.now, endValueC };
    return buildCreateWrite(context, 'coolingCompletions', fields);
  }
  return { delayMinutes, buildWrite };
}
