import {
  getCleaningDayProgress,
  getDaySignoff,
  getDueTimes,
  getRecords,
  getTemperatureDayProgress,
  isSignoffDue,
} from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { CHECK_PHASE_ICONS } from '@/constants/icons';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useStaffNames } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCleaning } from '@/screens/home/useOpenCleaning';

/** Returns the badge of the most urgent count, or null. */
function getProgressBadge(t, { overdueCount, dueCount, isComplete }) {
  if (overdueCount > 0)
    return { tone: 'error', label: t('home.badges.overdue', { count: overdueCount }) };
  if (dueCount > 0) return { tone: 'warning', label: t('home.badges.due', { count: dueCount }) };
  return isComplete ? { tone: 'success', icon: 'check', label: t('home.badges.done') } : null;
}

function ChecksRow({ phase, recordSet, businessDate, now }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const getStaffName = useStaffNames();

  function getStatusProps() {
    const signoff = getDaySignoff(recordSet, businessDate, phase);
    if (signoff) {
      const subtitle = t('home.day.signed', {
        name: getStaffName(signoff.staffId),
        time: formatTime(signoff.signedAt),
      });
      return { subtitle, tone: 'success', badge: getProgressBadge(t, { isComplete: true }) };
    }
    if (!isSignoffDue(recordSet, businessDate, phase))
      return { subtitle: t('home.day.nothingDue') };
    const dueAt = getDueTimes(recordSet, businessDate)[phase];
    return {
      subtitle: t('home.day.dueAt', { time: formatTime(dueAt) }),
      badge: now >= dueAt && { tone: 'warning', label: t('home.badges.unsigned') },
    };
  }

  return (
    <NavigationRow
      icon={CHECK_PHASE_ICONS[phase]}
      title={t(`common.checkPhases.${phase}`)}
      onPress={() => navigation.navigate('Checks', { phase })}
      {...getStatusProps()}
    />
  );
}

function TemperaturesRow({ recordSet, businessDate, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = getTemperatureDayProgress(recordSet, businessDate, now);
  const { scheduledCount: total, doneCount, missedCount } = progress;

  function getSubtitle() {
    if (getRecords(recordSet, 'equipment').length === 0) return t('home.day.noEquipment');
    if (total === 0) return t('home.day.nothingDue');
    const checkedText = t('home.day.checked', { doneCount, total });
    return missedCount > 0
      ? `${checkedText} · ${t('home.badges.missed', { count: missedCount })}`
      : checkedText;
  }

  return (
    <NavigationRow
      icon="thermometer"
      title={t('common.tabs.temperatures')}
      subtitle={getSubtitle()}
      badge={getProgressBadge(t, { ...progress, isComplete: total > 0 && doneCount === total })}
      onPress={() => navigation.navigate('Temperatures')}
    />
  );
}

function CleaningRow({ recordSet, businessDate }) {
  const { t } = useTranslation();
  const openCleaning = useOpenCleaning();
  const {
    dueCount: total,
    doneCount,
    overdueCount,
  } = getCleaningDayProgress(recordSet, businessDate);

  function getSubtitle() {
    if (getRecords(recordSet, 'cleaningTasks').length === 0) return t('home.day.noTasks');
    return total === 0 ? t('home.day.nothingDue') : t('home.day.cleaned', { doneCount, total });
  }

  return (
    <NavigationRow
      icon="spray-bottle"
      title={t('common.tabs.cleaning')}
      subtitle={getSubtitle()}
      badge={getProgressBadge(t, {
        overdueCount,
        dueCount: total - doneCount,
        isComplete: total > 0,
      })}
      onPress={openCleaning}
    />
  );
}

export function TodayRows() {
  const day = { recordSet: useRecordSet(), businessDate: useBusinessDate(), now: useNow() };
  return (
    <RowGroup>
      <ChecksRow phase="opening" {...day} />
      <TemperaturesRow {...day} />
      <CleaningRow {...day} />
      <ChecksRow phase="closing" {...day} />
    </RowGroup>
  );
}
