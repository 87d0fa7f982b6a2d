import { getReminders } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { CHECK_PHASE_ICONS } from '@/constants/icons';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useIsManager } from '@/hooks/store/useStaff';
import { NotificationSettings } from '@/screens/reminders/NotificationSettings';
import { ReminderSection } from '@/screens/reminders/ReminderSection';

const ICONS_BY_TARGET = {
  opening: CHECK_PHASE_ICONS.opening,
  cleaning: 'spray-bottle',
  closing: CHECK_PHASE_ICONS.closing,
};

export function RemindersScreen({ navigation }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const checkReminders = getReminders(useRecordSet(), { target: 'temperature' });
  const checkTimes = [...new Set(checkReminders.map(({ timeOfDay }) => timeOfDay))];

  return (
    <Screen title={t('reminders.title')}>
      <NotificationSettings />
      <SectionHeading title={t('reminders.targets.temperature')} />
      <RowGroup>
        <NavigationRow
          icon="thermometer"
          title={t('reminders.schedule.title')}
          subtitle={checkTimes.join(', ') || t('reminders.noTimes')}
          onPress={() => navigation.navigate('CheckSchedule')}
        />
      </RowGroup>
      {Object.entries(ICONS_BY_TARGET).map(([target, icon]) => (
        <ReminderSection
          key={target}
          title={t(`reminders.targets.${target}`)}
          icon={icon}
          target={target}
        />
      ))}
      {!isManager && (
        <AppText variant="caption" color="secondaryText" align="center">
          {t('reminders.managerOnly')}
        </AppText>
      )}
    </Screen>
  );
}
