import { changeDraftType, hasPresetEdits } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';
import { TextField } from '@/components/inputs/TextField';
import { KitchenTypeField } from '@/components/kitchen/KitchenTypeField';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useDeviceLanguage } from '@/hooks/useLanguageSetting';
import { SetupStep } from '@/screens/setup/SetupStep';
import { StepFooter } from '@/screens/setup/StepFooter';
import { useNameStep } from '@/screens/setup/useNameStep';

export function KitchenStep({ step, draft, updateDraft }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const [language, setLanguage] = useDeviceLanguage();
  const [changeLanguage] = useAsyncAction(setLanguage);
  const [signOut] = useAsyncAction(useKitchenServices().signOut);
  const { nameProps, submitStep } = useNameStep({ step, draft, updateDraft }, 'name');

  function confirmTypeChange() {
    return requestConfirmation({
      title: t('setup.changeType.title'),
      message: t('setup.changeType.message'),
      confirmLabel: t('setup.changeType.confirm'),
    });
  }

  async function changeType(type) {
    if (type === draft.type) return;
    if (hasPresetEdits(draft) && !(await confirmTypeChange())) return;
    updateDraft((current) => changeDraftType(current, type));
  }

  return (
    <SetupStep
      step={step}
      footer={
        <StepFooter
          secondaryAction={{ label: t('common.signOut'), variant: 'text', onPress: signOut }}
          onPress={submitStep}
        />
      }
    >
      <LanguageTabs value={language} onChange={changeLanguage} />
      <TextField label={t('kitchen.details.name')} autoCapitalize="words" {...nameProps} />
      <KitchenTypeField
        hint={t(draft.type === 'food_truck' ? 'setup.noPresetHint' : 'setup.presetHint')}
        value={draft.type}
        onChange={changeType}
      />
    </SetupStep>
  );
}
