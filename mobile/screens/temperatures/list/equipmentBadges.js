import { FLAG_STATE_STYLES } from '@/components/flags/flagStates';
import { getVerdictBadge } from '@/screens/temperatures/verdictBadge';

const CHECK_STATUS_STYLES = {
  upcoming: { tone: 'neutral' },
  due: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'error', icon: 'clock-alert-outline' },
  done: { tone: 'success', icon: 'check' },
};

function getCheckBadge({ status, dueAt }, { t, formatters }) {
  if (status === 'unscheduled') return null;
  const label = t(`temperatures.status.${status}`, { time: formatters.formatTime(dueAt) });
  return { ...CHECK_STATUS_STYLES[status], label };
}

/** Lists the `StatusBadge` props of one result of `getEquipmentStatuses` and its `openFlag`. */
export function listEquipmentBadges(equipmentStatus, openFlag, context) {
  const { t } = context;
  const { equipment, status, missedCount, lastReading } = equipmentStatus;
  const isLastReadingFlagged = openFlag && lastReading?.inRange === false;
  // A green "Done" beside an open flag would read as all clear.
  const showsCheck = !openFlag || status !== 'done';
  return [
    isLastReadingFlagged && getVerdictBadge(t, equipment.kind, false),
    openFlag && {
      tone: FLAG_STATE_STYLES[openFlag.state].tone,
      label: t(`flags.states.${openFlag.state}`),
    },
    showsCheck && getCheckBadge(equipmentStatus, context),
    missedCount > 0 && { label: t('temperatures.status.missed', { count: missedCount }) },
  ].filter(Boolean);
}
