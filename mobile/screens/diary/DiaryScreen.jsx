import { addDays, getDiaryDay, getWeekStartDate, WEEKDAYS } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { SignDiarySheet } from '@/components/diary/SignDiarySheet';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { useBusinessDate, useNow } from '@/hooks/store/useClock';
import { useEarliestDate } from '@/hooks/store/useEarliestDate';
import { useLoadedPeriod } from '@/hooks/store/useLoadedPeriod';
import { usePlan } from '@/hooks/store/usePlan';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useAdapters } from '@/hooks/store/useServices';
import { useActiveStaff } from '@/hooks/store/useStaff';
import { getRecentStartDate } from '@/persistence/dayLoading';
import { DayPage } from '@/screens/diary/DayPage';
import { ReviewRows } from '@/screens/diary/ReviewRows';
import { useSelectedDate } from '@/screens/diary/useSelectedDate';
import { WeekStrip } from '@/screens/diary/WeekStrip';

function SignButton({ isSigned, isToday, onPress }) {
  const { t } = useTranslation();
  if (isSigned) {
    return <ActionButton variant="outlined" label={t('diary.addSignature')} onPress={onPress} />;
  }
  const label = t(isToday ? 'checks.diary.signToday' : 'checks.diary.signPast');
  return <ActionButton label={label} onPress={onPress} />;
}

export function DiaryScreen() {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const { features } = usePlan();
  const staffMember = useActiveStaff();
  const currentDate = useBusinessDate();
  const earliestDate = useEarliestDate();
  const [selectedDate, selectDate] = useSelectedDate();
  const [isPickingDate, setIsPickingDate] = useState(false);
  // Held apart from the selection, so that an open sheet keeps its date when the day rolls over.
  const [signingDate, setSigningDate] = useState(null);

  const fromDate = getWeekStartDate(selectedDate);
  const week = { fromDate, toDate: addDays(fromDate, WEEKDAYS.length - 1) };
  const periodLoader = useLoadedPeriod(week);
  // A recent week is in memory. Only its cleaning totals wait, for completions before the week.
  const isInMemory = fromDate >= getRecentStartDate(currentDate);
  const loader = isInMemory ? { ...periodLoader, isLoaded: !periodLoader.error } : periodLoader;
  const day = getDiaryDay(useRecordSet(), selectedDate, useNow());
  const isToday = selectedDate === currentDate;
  const hasOwnSignature = day.signatures.some(({ staffId }) => staffId === staffMember.id);
  const canSign = loader.isLoaded && features.canWrite && day.canSign && !hasOwnSignature;

  function confirmDate(date) {
    setIsPickingDate(false);
    selectDate(date);
  }

  const todayAction = {
    icon: 'calendar-today',
    color: 'primary',
    label: t('diary.goToToday'),
    onPress: () => selectDate(currentDate),
  };
  const pickerAction = {
    icon: 'calendar-month-outline',
    label: t('common.chooseDate'),
    onPress: () => setIsPickingDate(true),
  };

  return (
    <Screen
      title={t('common.tabs.diary')}
      leadingAction={!isToday && todayAction}
      headerActions={[pickerAction]}
      refreshControl={<SyncRefreshControl />}
      footer={
        canSign && (
          <SignButton
            isSigned={day.status === 'signed'}
            isToday={isToday}
            onPress={() => setSigningDate(selectedDate)}
          />
        )
      }
    >
      <WeekStrip
        week={week}
        selectedDate={selectedDate}
        isLoaded={loader.isLoaded}
        onSelect={selectDate}
      />
      <ReadOnlyNotice />
      <LoadingBoundary loader={loader}>
        <DayPage day={day} isToday={isToday} isCleaningLoaded={isToday || periodLoader.isLoaded} />
      </LoadingBoundary>
      <ReviewRows />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title={t('common.chooseDate')}
          value={selectedDate > currentDate ? currentDate : selectedDate}
          minimumDate={earliestDate}
          maximumDate={currentDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
      {signingDate && (
        <SignDiarySheet businessDate={signingDate} onClose={() => setSigningDate(null)} />
      )}
    </Screen>
  );
}
