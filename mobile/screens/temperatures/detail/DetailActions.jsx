import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { useOpenFlags } from '@/components/flags/useFlags';
import { SPACING } from '@/constants/sizes';
import { usePlan } from '@/hooks/store/usePlan';
import { findEquipmentFlag } from '@/screens/temperatures/equipmentFlag';

/** Add reading, and as the main button the next step of the item's open flag, if it has one. */
export function DetailActions({ equipment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { features } = usePlan();
  const flag = findEquipmentFlag(useOpenFlags(), equipment.id);
  const [sheetProps, setSheetProps] = useState(null);
  const startsWithRecheck = flag?.state === 'awaiting_recheck';

  return (
    <View style={styles.row}>
      {features.canWrite && !equipment.archived && (
        <ActionButton
          variant={flag ? 'outlined' : 'filled'}
          label={t('temperatures.addReading')}
          onPress={() => navigation.navigate('TemperaturePass', { equipmentId: equipment.id })}
          style={styles.button}
        />
      )}
      {flag && (
        <ActionButton
          label={t(startsWithRecheck ? 'flags.recheck.start' : 'flags.addAction')}
          onPress={() =>
            setSheetProps({ reference: getRecordReference(flag.record), startsWithRecheck })
          }
          style={styles.button}
        />
      )}
      {sheetProps && <CorrectiveActionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
