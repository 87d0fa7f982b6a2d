/** Returns the item's most urgent flag of `openFlags`, or undefined. */
export function findEquipmentFlag(openFlags, equipmentId) {
  const flags = openFlags.filter(({ record }) => record.equipmentId === equipmentId);
  return flags.find(({ state }) => state === 'needs_action') ?? flags[0];
}
