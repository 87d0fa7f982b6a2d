import { getCheckItems, getSignoffSummary } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { useOpenRecord } from '@/components/records/useOpenRecord';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { CHECK_PHASE_ICONS } from '@/constants/icons';
import { useNow } from '@/hooks/store/useClock';
import { getStaffName, joinParts } from '@/i18n/records';

function SignoffRow({ phase, day: { businessDate, signoffs }, isToday }) {
  const navigation = useNavigation();
  const openRecord = useOpenRecord('RecordDetail');
  const context = useDescriptionContext();
  const now = useNow();
  const { t, formatters, recordSet } = context;
  const signoff = signoffs[phase];

  function getStatusProps() {
    if (signoff) {
      const name = getStaffName(signoff.staffId, context);
      const time = formatters.formatTime(signoff.signedAt);
      return { tone: 'success', subtitle: t('home.day.signed', { name, time }) };
    }
    const period = { fromDate: businessDate, toDate: businessDate, now };
    if (getSignoffSummary(recordSet, period).gaps.some((gap) => gap.phase === phase)) {
      return { tone: 'error', subtitleColor: 'error', subtitle: t('diary.statuses.unsigned') };
    }
    const isPending = isToday && getCheckItems(recordSet, phase).length > 0;
    return { subtitle: t(isPending ? 'diary.statuses.today' : 'diary.totals.nothingDue') };
  }

  const openSignoff = signoff && (() => openRecord(signoff));
  return (
    <NavigationRow
      {...getStatusProps()}
      icon={CHECK_PHASE_ICONS[phase]}
      title={t(`common.checkPhases.${phase}`)}
      onPress={isToday ? () => navigation.navigate('Checks', { phase }) : openSignoff}
    />
  );
}

function getTotalTone({ hasProblem, doneCount, total }) {
  if (hasProblem) return 'error';
  return total > 0 && doneCount === total ? 'success' : 'primary';
}

function TemperatureTotalRow({ progress, onPress }) {
  const { t } = useTranslation();
  const { scheduledCount: total, doneCount, missedCount, readingCount, failureCount } = progress;
  const subtitle = joinParts(
    total > 0 && t('home.day.checked', { doneCount, total }),
    total === 0 && readingCount > 0 && t('diary.totals.readings', { count: readingCount }),
    missedCount > 0 && t('home.badges.missed', { count: missedCount }),
    failureCount > 0 && t('diary.totals.outOfRange', { failureCount }),
  );
  return (
    <NavigationRow
      icon="thermometer"
      tone={getTotalTone({ hasProblem: missedCount + failureCount > 0, doneCount, total })}
      title={t('common.tabs.temperatures')}
      subtitle={subtitle || t('diary.totals.nothingDue')}
      onPress={onPress}
    />
  );
}

function CleaningTotalRow({ progress, isLoaded, isToday, onPress }) {
  const { t } = useTranslation();
  const rowProps = { icon: 'spray-bottle', title: t('common.tabs.cleaning') };
  if (!isLoaded) return <NavigationRow {...rowProps} subtitle={t('common.loading')} />;

  const { dueCount: total, doneCount, overdueCount } = progress;
  const notDoneCount = total - doneCount;
  const problemText = isToday
    ? overdueCount > 0 && t('home.badges.overdue', { count: overdueCount })
    : notDoneCount > 0 && t('diary.totals.notDone', { notDoneCount });
  return (
    <NavigationRow
      {...rowProps}
      tone={getTotalTone({ hasProblem: Boolean(problemText), doneCount, total })}
      subtitle={
        total > 0
          ? joinParts(t('home.day.cleaned', { doneCount, total }), problemText)
          : t('diary.totals.nothingDue')
      }
      onPress={onPress}
    />
  );
}

/** The sign-offs and totals of `day`. A closed day lists only the rows that have records. */
export function DayTotals({ day, isToday, isCleaningLoaded }) {
  const navigation = useNavigation();
  const { isOpen, signoffs, temperatures, cleaning } = day;

  // The other tabs show today only.
  function createTabHandler(routeName) {
    return isToday ? () => navigation.navigate(routeName) : undefined;
  }

  return (
    <RowGroup>
      {(isOpen || signoffs.opening) && <SignoffRow phase="opening" day={day} isToday={isToday} />}
      {(isOpen || temperatures.readingCount > 0) && (
        <TemperatureTotalRow progress={temperatures} onPress={createTabHandler('Temperatures')} />
      )}
      {(isOpen || cleaning.doneCount > 0) && (
        <CleaningTotalRow
          progress={cleaning}
          isLoaded={isCleaningLoaded}
          isToday={isToday}
          onPress={createTabHandler('Cleaning')}
        />
      )}
      {(isOpen || signoffs.closing) && <SignoffRow phase="closing" day={day} isToday={isToday} />}
    </RowGroup>
  );
}
