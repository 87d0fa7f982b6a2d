import { SKIP_REASONS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';

const REASON_ICONS = {
  empty: 'tray',
  switched_off: 'power-plug-off-outline',
  defrosting: 'snowflake-melt',
};

/** One tap on a reason calls the async `onSave(reason)`. */
export function NotInUseSheet({ equipment, onSave, onClose }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const [saveReason] = useAsyncAction(onSave);
  const reasons = SKIP_REASONS.filter(
    (reason) => reason !== 'defrosting' || equipment.kind !== 'hot_hold',
  );

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent
        title={t('temperatures.pass.notInUseTitle')}
        subtitle={formatText(equipment, 'name')}
      >
        <RowGroup>
          {reasons.map((reason) => (
            <NavigationRow
              key={reason}
              icon={REASON_ICONS[reason]}
              title={t(`common.skipReasons.${reason}`)}
              onPress={() => saveReason(reason)}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </BottomSheet>
  );
}
