import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { TextField } from '@/components/inputs/TextField';
import { SetupStep } from '@/screens/setup/SetupStep';
import { StepFooter } from '@/screens/setup/StepFooter';
import { useNameStep } from '@/screens/setup/useNameStep';

export function OwnerStep({ step, draft, updateDraft }) {
  const { t } = useTranslation();
  const { nameProps, submitStep } = useNameStep({ step, draft, updateDraft }, 'ownerName');
  return (
    <SetupStep
      step={step}
      description={t('setup.owner.description')}
      footer={<StepFooter label={t('setup.owner.accept')} onPress={submitStep} />}
    >
      <TextField
        label={t('setup.owner.name')}
        autoCapitalize="words"
        autoComplete="name"
        {...nameProps}
      />
      <Notice icon="information-outline" message={t('common.disclaimer')} />
    </SetupStep>
  );
}
