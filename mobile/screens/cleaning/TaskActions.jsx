import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SPACING } from '@/constants/sizes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { isWithinDoubleTap } from '@/hooks/useDoubleTapGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { CompletionNoteSheet } from '@/screens/cleaning/CompletionNoteSheet';
import { useTaskCompletion } from '@/screens/cleaning/useTaskCompletion';

/** The note button changes today's completion if there is one, and otherwise creates one. */
export function TaskActions({ taskStatus: { task, status, lastCompletion } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatText } = useFormatters();
  const { hideMessage } = useFeedback();
  const [isWritingNote, setIsWritingNote] = useState(false);
  const { completeTask, voidSheet } = useTaskCompletion(task);
  const [saveCompletion, isSaving] = useAsyncAction(completeTask);
  const completeLabel = t(`cleaning.task.complete.${status}`);

  // The second tap of a double tap, on this button or the sheet's above it, is no new completion.
  function handleComplete() {
    if (!lastCompletion || !isWithinDoubleTap(Date.parse(lastCompletion.doneAt))) saveCompletion();
  }

  function openNote() {
    hideMessage();
    if (status === 'done') navigation.navigate('RecordChange', getRecordReference(lastCompletion));
    else setIsWritingNote(true);
  }

  async function completeWithNote({ note }) {
    await completeTask({ note });
    setIsWritingNote(false);
  }

  return (
    <View style={styles.row}>
      <ActionButton
        variant="outlined"
        icon="note-edit-outline"
        label={t('cleaning.task.note')}
        onPress={openNote}
      />
      <ActionButton
        label={completeLabel}
        isLoading={isSaving}
        onPress={handleComplete}
        style={styles.mainButton}
      />
      {isWritingNote && (
        <CompletionNoteSheet
          title={formatText(task, 'name')}
          submitLabel={completeLabel}
          onSubmit={completeWithNote}
          onDismiss={() => setIsWritingNote(false)}
        />
      )}
      {voidSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
