import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { SheetHostContext } from '@/contexts/LayoutContexts';
import { useRecord } from '@/hooks/store/useRecords';
import { useLockState } from '@/hooks/store/useStaff';
import { useFeedback } from '@/hooks/useFeedback';
import { EquipmentHeading } from '@/screens/temperatures/pass/EquipmentHeading';
import { NoteSheet } from '@/screens/temperatures/pass/NoteSheet';
import { NotInUseSheet } from '@/screens/temperatures/pass/NotInUseSheet';
import { ReadingEntry } from '@/screens/temperatures/pass/ReadingEntry';
import { useEquipmentCheck } from '@/screens/temperatures/pass/useEquipmentCheck';

function getSaveLabel(t, progress) {
  if (!progress) return t('common.save');
  const isLastStep = progress.position === progress.total;
  return t(isLastStep ? 'temperatures.pass.saveAndFinish' : 'temperatures.pass.saveAndNext');
}

/** Checks one item. A single reading has no `progress` (`{ position, total }`) and no `onSkip`. */
export function PassStep({ equipmentId, progress, onComplete, onSkip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hideMessage } = useFeedback();
  const isFocused = useIsFocused();
  const isLocked = useLockState((state) => state.isLocked);
  const { topSheetId } = useContext(SheetHostContext);
  const equipment = useRecord('equipment', equipmentId);
  const check = useEquipmentCheck(equipment, onComplete);
  const [openSheetName, setOpenSheetName] = useState(null);
  const { note, flaggedReference } = check;
  const title = progress ? t('temperatures.pass.position', progress) : t('temperatures.addReading');
  const noteLabel = t(note ? 'temperatures.note.edit' : 'temperatures.note.add');
  const closeSheet = () => setOpenSheetName(null);

  // An earlier snackbar would cover the keypad's bottom row.
  useEffect(() => {
    hideMessage();
  }, [hideMessage]);

  return (
    <Screen
      isScrollable={false}
      title={title}
      leadingAction={{ icon: 'close', label: t('common.close'), onPress: navigation.goBack }}
      headerActions={[
        {
          icon: note ? 'note-check' : 'note-plus-outline',
          color: note ? 'primary' : 'text',
          label: noteLabel,
          onPress: () => setOpenSheetName('note'),
        },
      ]}
    >
      {progress && (
        <View style={styles.progress}>
          <ProgressMeter value={progress.position} total={progress.total} label={title} />
        </View>
      )}
      <ReadingEntry
        equipment={equipment}
        check={check}
        saveLabel={getSaveLabel(t, progress)}
        isActive={isFocused && !isLocked && !topSheetId && !flaggedReference}
        onNotInUse={() => setOpenSheetName('notInUse')}
        onSkip={onSkip}
      >
        <EquipmentHeading equipment={equipment} />
      </ReadingEntry>
      {openSheetName === 'note' && (
        <NoteSheet
          title={noteLabel}
          initialNote={note}
          onChange={check.setNote}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'notInUse' && (
        <NotInUseSheet equipment={equipment} onSave={check.saveNotInUse} onClose={closeSheet} />
      )}
      {flaggedReference && (
        <CorrectiveActionSheet
          reference={flaggedReference}
          onClose={() => onComplete({ reference: flaggedReference, isFlagged: true })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
