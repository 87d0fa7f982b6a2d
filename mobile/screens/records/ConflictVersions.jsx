import {
  buildConflictResolutionWrite,
  getOmittedAllergens,
  isConfigurationTable,
  isCorrectableTable,
} from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { LabeledValue } from '@/components/common/LabeledValue';
import { Notice } from '@/components/common/Notice';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { SPACING } from '@/constants/sizes';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { getStaffName, listConflictingFields } from '@/i18n/records';

function formatOmittedAllergens(record, { payload }, t) {
  if (record.meta.table !== 'dishes' || payload.archived) return '';
  return getOmittedAllergens(record, payload)
    .map((allergen) => t(`common.allergens.${allergen}`))
    .join(', ');
}

/** Shows how the heads of `record` differ, and lets a manager keep one. */
export function ConflictVersions({ record, onResolved }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const recordWriter = useRecordWriter();
  const { requestConfirmation, showMessage } = useFeedback();
  const { table, heads } = record.meta;
  const canResolve =
    useCanConfigure() && (isConfigurationTable(table) || isCorrectableTable(table));
  const versions = heads.map((head, index) => ({
    head,
    number: index + 1,
    fields: listConflictingFields(record, head, context),
    allergens: formatOmittedAllergens(record, head, t),
  }));

  function confirmAllergenRemoval(allergens) {
    return requestConfirmation({
      title: t('records.conflict.allergenTitle'),
      message: t('records.conflict.allergenMessage', { allergens }),
      confirmLabel: t('records.conflict.allergenConfirm'),
      isDestructive: true,
    });
  }

  const [resolveConflict] = useAsyncAction(async ({ head, number, allergens }) => {
    if (allergens && !(await confirmAllergenRemoval(allergens))) return;
    await recordWriter.saveWrites((writeContext) => [
      buildConflictResolutionWrite(writeContext, record, head),
    ]);
    showMessage(t('records.conflict.kept', { number }));
    onResolved();
  });

  function renderVersion({ head, number, fields, allergens }) {
    return (
      <RecordRow
        key={head.id}
        tone="warning"
        title={t('records.conflict.version', { number })}
        time={formatters.formatTimestamp(head.createdAt)}
        description={getStaffName(head.staffId, context)}
      >
        <View style={styles.details}>
          {fields.map(({ key, label, value }) => (
            <LabeledValue key={key} label={label} value={value} />
          ))}
          {Boolean(allergens) && (
            <Notice
              tone="error"
              icon="alert-outline"
              message={t('records.conflict.omittedAllergens', { allergens })}
            />
          )}
          {canResolve && (
            <ActionButton
              variant="outlined"
              label={t('records.conflict.keep', { number })}
              onPress={() => resolveConflict({ head, number, allergens })}
            />
          )}
        </View>
      </RecordRow>
    );
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="call-split"
        title={t('records.conflict.title')}
        message={t(canResolve ? 'records.conflict.choose' : 'records.conflict.askManager')}
      />
      {versions[0].fields.length === 0 && (
        <Notice message={t('records.conflict.noVisibleDifference')} />
      )}
      {versions.map(renderVersion)}
      {/* Each version can lack an allergen, and only the form can keep all of them. */}
      {canResolve && table === 'dishes' && (
        <ActionButton
          variant="text"
          icon="pencil-outline"
          label={t('common.editNamed', { name: record.name })}
          onPress={() => navigation.navigate('DishForm', { dishId: record.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm, marginTop: SPACING.xs },
});
