import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { PdfLanguageField } from '@/components/reports/PdfLanguageField';
import { usePdfSharing } from '@/components/reports/usePdfSharing';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useForm } from '@/hooks/useForm';
import { buildAllergenMatrix } from '@/reports/allergenMatrix';
import { DEFAULT_REPORT_LANGUAGE } from '@/reports/reportContext';

function MatrixForm({ onClose }) {
  const { t } = useTranslation();
  const { getReportSource, shareReport } = usePdfSharing();
  const title = t('reports.matrix.title');

  const form = useForm({
    initialValues: { language: DEFAULT_REPORT_LANGUAGE },
    confirmsDiscard: false,
    async onSubmit({ language }) {
      await shareReport(buildAllergenMatrix(getReportSource(language)), title);
      onClose();
    },
  });

  return (
    <SheetContent
      title={title}
      subtitle={t('reports.matrix.introduction')}
      footer={
        <ActionButton
          icon="file-pdf-box"
          label={t('reports.export.create')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <PdfLanguageField {...form.getFieldProps('language')} />
    </SheetContent>
  );
}

/** Returns the header action "Print matrix", and the sheet that it opens. */
export function useMatrixSheet() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return {
    printAction: {
      icon: 'printer-outline',
      label: t('reports.matrix.print'),
      onPress: () => setIsOpen(true),
    },
    matrixSheet: isOpen && (
      <BottomSheet onDismiss={closeSheet}>
        <MatrixForm onClose={closeSheet} />
      </BottomSheet>
    ),
  };
}
