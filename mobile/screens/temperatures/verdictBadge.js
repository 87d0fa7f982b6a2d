import { TEMPERATURE_LIMITS } from '@apronlog/domain';

/** Returns the `StatusBadge` props of a reading on equipment of `kind`. */
export function getVerdictBadge(t, kind, isInRange) {
  if (isInRange) return { tone: 'success', icon: 'check', label: t('records.values.inRange') };
  const isTooWarm = TEMPERATURE_LIMITS[kind].direction === 'below';
  const label = t(isTooWarm ? 'records.values.tooWarm' : 'records.values.tooCold');
  return { tone: 'error', icon: 'flag', label };
}
