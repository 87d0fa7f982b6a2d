import { getDefaultDayStartTime } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { CheckTimesPreview } from '@/components/kitchen/CheckTimesPreview';
import { OpeningHoursFields } from '@/components/kitchen/OpeningHoursFields';
import { SetupStep } from '@/screens/setup/SetupStep';
import { StepFooter } from '@/screens/setup/StepFooter';

export function HoursStep({ step, draft, updateDraft }) {
  const { t } = useTranslation();
  return (
    <SetupStep step={step} footer={<StepFooter onPress={step.goForward} />}>
      <OpeningHoursFields
        values={draft}
        dayStartTime={getDefaultDayStartTime(draft)}
        onChange={(changes) => updateDraft((current) => ({ ...current, ...changes }))}
      />
      <SectionHeading title={t('kitchen.checkTimes.title')} />
      <CheckTimesPreview hours={draft} />
    </SetupStep>
  );
}
