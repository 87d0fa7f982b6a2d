import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/buttons/ActionButton';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';

export function PickerSheet({ title, onDone, onDismiss, children }) {
  const { t } = useTranslation();
  return (
    <BottomSheet onDismiss={onDismiss}>
      <SheetContent
        title={title}
        footer={<ActionButton label={t('common.done')} onPress={onDone} />}
      >
        {children}
      </SheetContent>
    </BottomSheet>
  );
}
