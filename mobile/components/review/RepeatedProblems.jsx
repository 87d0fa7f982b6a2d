import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { describeRepeatedProblem } from '@/i18n/reviewDescriptions';

/** `totalCount` exceeds the length of `problems` when a signed review stored only the first ones. */
export function RepeatedProblems({ problems, totalCount = problems.length }) {
  const context = useDescriptionContext();
  const { t } = context;
  return (
    <>
      <SectionHeading title={t('review.repeated.title')} />
      <SurfaceCard>
        {totalCount === 0 && (
          <IconLine icon="check-circle-outline" tone="success" text={t('review.repeated.none')} />
        )}
        {problems.map((problem) => (
          <IconLine
            key={`${problem.type} ${problem.key}`}
            icon="repeat"
            tone="warning"
            text={describeRepeatedProblem(problem, context)}
          />
        ))}
        {totalCount > problems.length && (
          <AppText color="secondaryText">
            {t('review.repeated.more', { count: totalCount - problems.length })}
          </AppText>
        )}
      </SurfaceCard>
    </>
  );
}
