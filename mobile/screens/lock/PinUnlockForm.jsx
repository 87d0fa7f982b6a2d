import { isStaffActive, sortByText } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ChoiceChip } from '@/components/inputs/ChoiceField';
import { PinPad } from '@/components/inputs/PinPad';
import { SPACING } from '@/constants/sizes';
import { useRecords } from '@/hooks/store/useRecords';
import { usePinUnlock } from '@/screens/lock/usePinUnlock';

/** The staff list and keypad. A correct PIN unlocks the app, and leaves Inspection Mode. */
export function PinUnlockForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffMembers = sortByText(useRecords('staff').filter(isStaffActive), ({ name }) => name);
  const { isAmbiguous, listedStaff, selectedStaffId, selectStaff, pinPadProps } =
    usePinUnlock(staffMembers);

  return (
    <View style={styles.form}>
      <AppText color="secondaryText" align="center">
        {t(isAmbiguous ? 'lock.chooseName' : 'lock.prompt')}
      </AppText>
      <ScrollView horizontal style={styles.staffList} contentContainerStyle={styles.staffRow}>
        {listedStaff.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            isSelected={id === selectedStaffId}
            onPress={() => selectStaff(id)}
          />
        ))}
      </ScrollView>
      <PinPad {...pinPadProps} />
      <ActionButton
        variant="text"
        label={t('lock.forgotPin')}
        onPress={() => navigation.navigate('ResetPin')}
        style={styles.resetButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  resetButton: { alignSelf: 'center' },
  staffList: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  staffRow: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
