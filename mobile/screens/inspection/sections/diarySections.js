import {
  getAllPeriodRecords,
  getKitchen,
  getOpenDateOverride,
  getReviewSchedule,
} from '@apronlog/domain';
import { listRecordMarkers } from '@/i18n/records';
import { formatWeekdays } from '@/i18n/records/values';
import { describeReviewSchedule, describeReviewSignature } from '@/i18n/reviewDescriptions';
import {
  createCardNode,
  createGapNode,
  createRecordNode,
  groupNodesByDay,
} from '@/screens/inspection/nodes';
import { createCountBadge } from '@/screens/inspection/sections/badges';

function listDiaryNodes({ unsignedDates }, context) {
  const { t, recordSet, period } = context;
  const entryNodes = getAllPeriodRecords(recordSet, ['diaryEntries'], period).map(createRecordNode);
  const gapNodes = unsignedDates.map((businessDate) =>
    createGapNode({ key: 'signature', businessDate, title: t('inspection.diary.gap') }),
  );
  return groupNodesByDay([...entryNodes, ...gapNodes], context);
}

export function createDiarySection({ diary }, context) {
  const { t } = context;
  const { signedDayCount: done, openDayCount: count } = diary;
  const props = {
    icon: 'book-open-variant',
    title: t('common.tabs.diary'),
    subtitle: count > 0 ? t('inspection.diary.signed', { done, count }) : t('inspection.noneDue'),
    percentage: diary.completionPercentage,
    badges: [
      createCountBadge(t, 'unsignedDays', diary.unsignedDates.length),
      createCountBadge(t, 'lateSignedDays', diary.lateSignedDates.length),
    ],
  };
  return createCardNode('diary', props, () => listDiaryNodes(diary, context));
}

export function createReviewSection({ latestReview: review }, context) {
  const { t, recordSet, period } = context;
  const schedule = getReviewSchedule(recordSet, period.now);
  const scheduleBadge = {
    label: t('inspection.review.next', { status: describeReviewSchedule(schedule, context) }),
    tone: schedule.status === 'overdue' ? 'error' : 'neutral',
  };
  const props = {
    icon: 'calendar-check-outline',
    title: t('inspection.review.title'),
    subtitle: review ? describeReviewSignature(review, context) : t('inspection.review.none'),
    badges: [scheduleBadge, ...(review ? listRecordMarkers(review, context) : [])],
  };
  return createCardNode('review', props, () =>
    review ? [{ key: review.id, type: 'review', props: { review } }] : [],
  );
}

export function createOpenDaySection({ openDateOverrides }, context) {
  const { t, recordSet } = context;
  const weekdays = formatWeekdays(getKitchen(recordSet).openWeekdays, context);
  const currentOverrides = openDateOverrides.filter(
    ({ id, date }) => getOpenDateOverride(recordSet, date).id === id,
  );
  const openCount = currentOverrides.filter(({ open }) => open).length;
  const props = {
    icon: 'store-outline',
    title: t('inspection.openDays.title'),
    subtitle: weekdays
      ? t('inspection.openDays.weekdays', { weekdays })
      : t('inspection.openDays.noWeekdays'),
    badges: [
      createCountBadge(t, 'closedDays', currentOverrides.length - openCount, 'neutral'),
      createCountBadge(t, 'openDays', openCount, 'neutral'),
    ],
  };
  return createCardNode('openDays', props, () =>
    openDateOverrides
      .map((record) => ({ key: record.id, type: 'record', props: { record, showsDate: true } }))
      .reverse(),
  );
}

export function createOtherLogSection({ logEntriesByType }, context) {
  const { t, recordSet, period } = context;
  const props = {
    icon: 'truck',
    title: t('more.items.otherLogs'),
    subtitle: Object.values(logEntriesByType).flat().length === 0 && t('inspection.emptySection'),
    badges: Object.entries(logEntriesByType).map(([type, entries]) =>
      createCountBadge(t, type, entries.length, 'neutral'),
    ),
  };
  return createCardNode('otherLogs', props, () => {
    const records = getAllPeriodRecords(recordSet, ['logEntries', 'coolingCompletions'], period);
    return groupNodesByDay(records.map(createRecordNode), context);
  });
}
