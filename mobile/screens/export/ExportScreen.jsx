import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { Screen } from '@/components/layout/Screen';
import { PdfLanguageField } from '@/components/reports/PdfLanguageField';
import { PeriodFields } from '@/screens/export/PeriodFields';
import { SectionsField } from '@/screens/export/SectionsField';
import { useExportForm } from '@/screens/export/useExportForm';

export function ExportScreen() {
  const { t } = useTranslation();
  const { form, progress } = useExportForm();

  const footer = (
    <>
      {progress && (
        <>
          <AppText aria-live="polite" variant="caption" color="secondaryText">
            {progress.label}
          </AppText>
          <ProgressMeter {...progress} />
        </>
      )}
      <ActionButton
        icon="file-pdf-box"
        label={t('reports.export.create')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen title={t('more.items.export')} footer={footer}>
      <AppText color="secondaryText">{t('reports.export.introduction')}</AppText>
      <PeriodFields {...form.getFieldProps('period')} />
      <PdfLanguageField {...form.getFieldProps('language')} />
      <SectionsField {...form.getFieldProps('sectionKeys')} />
    </Screen>
  );
}
