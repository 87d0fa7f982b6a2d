function buildSection(name, items) {
  return items.length === 0 ? [] : [{ id: name, type: 'heading', name }, ...items];
}

function listSharedPinItems(group) {
  return group.map((staffMember) => ({
    id: `sharedPin ${staffMember.id}`,
    type: 'sharedPin',
    staffMember,
    otherStaff: group.filter((other) => other !== staffMember),
  }));
}

/** Flattens the Sync screen's sections into one list. What needs a manager comes first. */
export function buildSyncListItems({
  pendingWrites,
  pendingUploads,
  conflictingRecords,
  duplicatePinGroups,
}) {
  const unsyncedItems = [
    ...pendingWrites.map(({ write, error }) => ({ id: write.id, type: 'write', write, error })),
    ...pendingUploads.map((upload) => ({ id: upload.fileKey, type: 'upload', ...upload })),
  ].reverse();
  const failedItems = unsyncedItems.filter(({ error }) => error);
  const queuedItems = unsyncedItems.filter(({ error }) => !error);
  const conflictItems = conflictingRecords.map((record) => ({
    id: `conflict ${record.id}`,
    type: 'conflict',
    record,
  }));

  return [
    ...buildSection('failed', failedItems),
    ...buildSection('conflicts', conflictItems),
    ...buildSection('sharedPins', duplicatePinGroups.flatMap(listSharedPinItems)),
    ...buildSection('pending', queuedItems),
  ];
}
