import { useTranslation } from 'react-i18next';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { LoadingIndicator } from '@/components/feedback/LoadingIndicator';
import { Screen } from '@/components/layout/Screen';
import { HoursStep } from '@/screens/setup/HoursStep';
import { ItemsStep } from '@/screens/setup/ItemsStep';
import { KitchenStep } from '@/screens/setup/KitchenStep';
import { OwnerStep } from '@/screens/setup/OwnerStep';
import { PinStep } from '@/screens/setup/PinStep';
import { useSetupWizard } from '@/screens/setup/useSetupWizard';

const STEPS = {
  kitchen: KitchenStep,
  hours: HoursStep,
  equipment: ItemsStep,
  tasks: ItemsStep,
  owner: OwnerStep,
  pin: PinStep,
};

export function SetupScreen() {
  const { t } = useTranslation();
  const { loader, step, draft, updateDraft, finishSetup, isSaving } = useSetupWizard(
    Object.keys(STEPS),
  );
  const Step = STEPS[step.name];

  if (isSaving) {
    return (
      <Screen>
        <LoadingIndicator title={t('setup.saving')} />
      </Screen>
    );
  }
  return (
    <LoadingBoundary loader={loader}>
      <Step
        key={step.name}
        step={step}
        draft={draft}
        updateDraft={updateDraft}
        onFinish={finishSetup}
      />
    </LoadingBoundary>
  );
}
