import { EQUIPMENT_KINDS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { ReminderSection } from '@/screens/reminders/ReminderSection';

export function CheckScheduleScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.schedule.title')}>
      <Notice message={t('reminders.schedule.explanation')} />
      {EQUIPMENT_KINDS.map((kind) => (
        <ReminderSection
          key={kind}
          title={t(`common.equipmentKinds.${kind}`)}
          icon={EQUIPMENT_ICONS[kind]}
          target="temperature"
          equipmentKind={kind}
        />
      ))}
    </Screen>
  );
}
