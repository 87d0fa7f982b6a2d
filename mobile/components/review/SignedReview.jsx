import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { LabeledValue } from '@/components/common/LabeledValue';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RepeatedProblems } from '@/components/review/RepeatedProblems';
import { RowGroup } from '@/components/rows/RowGroup';
import { SPACING } from '@/constants/sizes';
import { formatCode } from '@/i18n/records/values';
import { describeReviewSignature, formatReviewPeriod } from '@/i18n/reviewDescriptions';

function AnswerRow({ questionKey, answer, note }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.answerRow}>
      <View style={styles.question}>
        <AppText>{formatCode('records.reviewQuestions', questionKey, { t })}</AppText>
        {Boolean(note) && (
          <AppText variant="caption" color="secondaryText">
            {note}
          </AppText>
        )}
      </View>
      <StatusBadge
        label={t(`records.answers.${answer}`)}
        tone={answer === 'yes' ? 'primary' : 'neutral'}
      />
    </View>
  );
}

/** A read-only `periodicReviews` record. It needs none of its period's days to be loaded. */
export function SignedReview({ review }) {
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const { openFlagCount, repeatedProblems, repeatedProblemCount } = review;

  return (
    <View style={styles.review}>
      <SurfaceCard>
        <AppText role="heading" variant="title">
          {formatReviewPeriod(review, context)}
        </AppText>
        <IconLine icon="draw-pen" tone="success" text={describeReviewSignature(review, context)} />
        {['problems', 'actions'].map((field) => (
          <LabeledValue
            key={field}
            label={t(`review.${field}.title`)}
            value={formatters.formatText(review, field) || t('review.noneNoted')}
          />
        ))}
        {openFlagCount !== undefined && (
          <LabeledValue label={t('review.flags.atSigning')} value={String(openFlagCount)} />
        )}
      </SurfaceCard>
      {repeatedProblems && (
        <RepeatedProblems problems={repeatedProblems} totalCount={repeatedProblemCount} />
      )}
      <SectionHeading title={t('review.questions.title')} />
      <RowGroup>
        {review.answers.map((answer) => (
          <AnswerRow key={answer.questionKey} {...answer} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: SPACING.md },
  answerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  question: { flex: 1 },
});
