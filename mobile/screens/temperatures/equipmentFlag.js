import { findUrgentFlag } from '@apronlog/domain';

/** Returns the item's most urgent flag of `openFlags`, or undefined. */
export function findEquipmentFlag(openFlags, equipmentId) {
  return findUrgentFlag(openFlags.filter(({ record }) => record.equipmentId === equipmentId));
}
