/** Returns the heading of a corrective action. "Other" says nothing as a heading. */
export function getActionName(t, { actionType }) {
  return t(
    actionType === 'other' ? 'records.types.correctiveActions' : `common.actionTypes.${actionType}`,
  );
}
