import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useFormatters } from '@/hooks/useFormatters';
import { SafeMethodTextField } from '@/screens/safeMethods/SafeMethodTextField';
import { useSafeMethodForm } from '@/screens/safeMethods/useSafeMethodForm';

function LocalProcedureForm({ methodId, onSaved }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { form, method } = useSafeMethodForm({ methodId, fieldNames: ['localProcedure'], onSaved });

  return (
    <SheetContent
      title={formatText(method, 'title')}
      footer={
        <ActionButton
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <SafeMethodTextField
        form={form}
        method={method}
        name="localProcedure"
        hint={t('safeMethods.form.localProcedureHint')}
        multiline
        autoFocus
      />
      <AppText variant="caption" color="secondaryText">
        {t('safeMethods.form.rereadNotice')}
      </AppText>
    </SheetContent>
  );
}

export function LocalProcedureSheet({ methodId, onClose }) {
  return (
    <BottomSheet onDismiss={onClose}>
      <LocalProcedureForm methodId={methodId} onSaved={onClose} />
    </BottomSheet>
  );
}
