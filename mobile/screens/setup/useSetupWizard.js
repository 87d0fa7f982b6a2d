import { buildSetupWrites, createSetupDraft } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useKitchenServices, useOwnerUserId } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

const INITIAL_STATE = { stepIndex: 0, draft: createSetupDraft('takeaway') };

/** Holds the draft and the current one of `stepNames`, both persisted. The PIN is never part of them. */
export function useSetupWizard(stepNames) {
  const { i18n } = useTranslation();
  const { hideMessage } = useFeedback();
  const { kitchenId, lockStore, recordWriter } = useKitchenServices();
  const ownerUserId = useOwnerUserId();
  const { value, setValue, loader } = useLocalValue('setup');
  const { stepIndex, draft } = value ?? INITIAL_STATE;

  function updateDraft(getNextDraft) {
    setValue((storedState) => {
      const state = storedState ?? INITIAL_STATE;
      return { ...state, draft: getNextDraft(state.draft) };
    });
  }

  function showStep(index) {
    // An Undo action belongs to the step that offered it.
    hideMessage();
    setValue((storedState) => ({ ...INITIAL_STATE, ...storedState, stepIndex: index }));
  }

  const [finishSetup, isSaving] = useAsyncAction(async (pin) => {
    const setup = { kitchenId, ownerUserId, language: i18n.language, draft, pin };
    try {
      // The last write unmounts Setup, so unlocking after it would render the PIN lock once.
      await lockStore.unlockApp(ownerUserId);
      await recordWriter.saveWrites((context, recordSet) =>
        buildSetupWrites(context, { ...setup, recordSet }),
      );
    } catch (error) {
      lockStore.lockApp();
      throw error;
    }
    await setValue(null);
  });

  const step = {
    name: stepNames[stepIndex],
    index: stepIndex,
    count: stepNames.length,
    goBack: () => showStep(stepIndex - 1),
    goForward: () => showStep(stepIndex + 1),
  };
  return { loader, step, draft, updateDraft, finishSetup, isSaving };
}
