import {
  getReviewContent,
  getUnansweredQuestionKeys,
  isReviewActionRequired,
  REVIEW_QUESTION_KEYS,
} from '@apronlog/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { ReadOnlyNotice } from '@/components/common/ReadOnlyNotice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { FlagRow } from '@/components/flags/FlagRow';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RepeatedProblems } from '@/components/review/RepeatedProblems';
import { REVIEW_STATUS_TONES } from '@/components/review/reviewStatuses';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useActiveStaff, useCanConfigure, useIsManager } from '@/hooks/store/useStaff';
import { useFeedback } from '@/hooks/useFeedback';
import { describeReviewSchedule, formatReviewPeriod } from '@/i18n/reviewDescriptions';
import { QuestionCard } from '@/screens/review/QuestionCard';
import { useReviewForm } from '@/screens/review/useReviewForm';

function PeriodCard({ schedule, canSign }) {
  const context = useDescriptionContext();
  const isManager = useIsManager();
  const { t } = context;
  const earlyHints = schedule.status === 'upcoming' ? [t('review.early')] : [];
  return (
    <SurfaceCard>
      <AppText variant="label" color={REVIEW_STATUS_TONES[schedule.status]}>
        {describeReviewSchedule(schedule, context)}
      </AppText>
      <AppText variant="title">{formatReviewPeriod(schedule, context)}</AppText>
      {canSign && (
        <AppText variant="caption" color="secondaryText">
          {[t('review.introduction'), ...earlyHints].join(' ')}
        </AppText>
      )}
      {!isManager && <IconLine icon="lock-outline" text={t('review.managerOnly')} />}
    </SurfaceCard>
  );
}

function OpenFlags({ flags }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('review.flags.title')} />
      {flags.length === 0 && (
        <SurfaceCard>
          <IconLine icon="check-circle-outline" tone="success" text={t('review.flags.none')} />
        </SurfaceCard>
      )}
      {flags.map((flag) => (
        <FlagRow key={flag.id} flag={flag} />
      ))}
    </>
  );
}

function ConclusionFields({ form, content }) {
  const { t } = useTranslation();
  const needsAction = isReviewActionRequired(content, form.values.problems);
  return (
    <>
      <SectionHeading title={t('review.conclusion')} />
      <TextField
        label={t('review.problems.label')}
        hint={t('review.problems.hint')}
        multiline
        {...form.getFieldProps('problems')}
      />
      <TextField
        label={t(needsAction ? 'review.actions.title' : 'review.actions.optionalLabel')}
        hint={t('review.actions.hint')}
        multiline
        {...form.getFieldProps('actions')}
      />
    </>
  );
}

function SignFooter({ form }) {
  const { t } = useTranslation();
  const { name } = useActiveStaff();
  const { showMessage } = useFeedback();
  const total = REVIEW_QUESTION_KEYS.length;
  const answeredCount = total - getUnansweredQuestionKeys(form.values).length;

  // An error scrolls into sight only when it first appears, so a later attempt names it.
  function signReview() {
    const errorIndex = REVIEW_QUESTION_KEYS.findIndex((questionKey) => form.errors[questionKey]);
    if (errorIndex >= 0) showMessage(t('review.incomplete.question', { number: errorIndex + 1 }));
    else if (form.errors.problems || form.errors.actions) showMessage(t('review.incomplete.end'));
    form.submitForm();
  }

  return (
    <>
      <AppText variant="caption" color="secondaryText" align="center">
        {answeredCount < total
          ? t('review.questions.progress', { answeredCount, total })
          : t('review.finalNotice')}
      </AppText>
      <ActionButton
        label={t('checks.diary.sign', { name })}
        isLoading={form.isSubmitting}
        onPress={signReview}
      />
    </>
  );
}

/** The next review. Its period and `draft` must be loaded. */
export function ReviewForm({ schedule, draft, ...screenProps }) {
  const { t } = useTranslation();
  const recordSet = useRecordSet();
  const now = useNow();
  const canSign = useCanConfigure();
  const { fromDate, toDate } = schedule;
  const content = useMemo(
    () => getReviewContent(recordSet, { fromDate, toDate, now }),
    [recordSet, fromDate, toDate, now],
  );
  const form = useReviewForm(content, draft);

  return (
    <Screen footer={canSign && <SignFooter form={form} />} {...screenProps}>
      <ReadOnlyNotice />
      <PeriodCard schedule={schedule} canSign={canSign} />
      <OpenFlags flags={content.openFlags} />
      <RepeatedProblems problems={content.repeatedProblems} />
      <SectionHeading title={t('review.questions.title')} />
      {content.questions.map((question, index) => (
        <QuestionCard
          key={question.questionKey}
          question={question}
          number={index + 1}
          isEditable={canSign}
          value={form.values[question.questionKey]}
          errors={form.errors[question.questionKey]}
          updateValues={form.updateValues}
        />
      ))}
      {canSign && <ConclusionFields form={form} content={content} />}
    </Screen>
  );
}
