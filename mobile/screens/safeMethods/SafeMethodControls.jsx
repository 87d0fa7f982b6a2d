import { buildSafeMethodChanges, buildUpdateWrite, isSafeMethodUnreviewed } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SectionHeading } from '@/components/common/SectionHeading';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SafeMethodControls({ method }) {
  const { t, i18n } = useTranslation();
  const recordWriter = useRecordWriter();
  const isUnreviewed = isSafeMethodUnreviewed(method);

  const [markReviewed] = useAsyncAction(() =>
    recordWriter.saveWrites((context) => {
      const changes = buildSafeMethodChanges(method, { ...context, language: i18n.language });
      return [buildUpdateWrite(context, method, changes)];
    }),
  );
  const [setNotRelevant] = useAsyncAction((notRelevant) =>
    recordWriter.updateRecord(method, { notRelevant }),
  );

  // The button stays after the review: removing it would move the switch under a double tap.
  return (
    <>
      <SectionHeading title={t('safeMethods.forManagers')} />
      <RowGroup>
        <SwitchRow
          title={t('safeMethods.notRelevant')}
          subtitle={t('safeMethods.notRelevantHint')}
          value={Boolean(method.notRelevant)}
          onChange={setNotRelevant}
        />
      </RowGroup>
      {Boolean(method.presetKey) && (
        <ActionButton
          variant="outlined"
          icon="text-box-check-outline"
          label={t(method.reviewedAt ? 'safeMethods.review.marked' : 'safeMethods.review.mark')}
          isDisabled={!isUnreviewed}
          onPress={markReviewed}
        />
      )}
    </>
  );
}
