import { getReminders, WEEKDAYS } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { SectionHeading } from '@/components/common/SectionHeading';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

/** The times of one `target`, or of one `equipmentKind`, which a manager can add to and edit. */
export function ReminderSection({ title, icon, target, equipmentKind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday } = useFormatters();
  const canConfigure = useCanConfigure();
  const reminders = getReminders(useRecordSet(), { target, equipmentKind });

  function formatWeekdays(weekdays) {
    if (weekdays.length === WEEKDAYS.length) return t('reminders.everyDay');
    return weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  }

  function openForm(reminderId) {
    navigation.navigate('ReminderForm', { target, equipmentKind, reminderId });
  }

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {reminders.map(({ id, timeOfDay, weekdays }) => (
          <NavigationRow
            key={id}
            aria-label={`${title}: ${timeOfDay}, ${formatWeekdays(weekdays)}`}
            icon={icon}
            title={timeOfDay}
            subtitle={formatWeekdays(weekdays)}
            onPress={canConfigure && (() => openForm(id))}
          />
        ))}
        {reminders.length === 0 && (
          <NavigationRow
            icon={icon}
            tone="neutral"
            title={t('reminders.noTimes')}
            subtitle={equipmentKind && t('reminders.noChecks')}
          />
        )}
        {canConfigure && (
          <ActionButton
            variant="text"
            icon="plus"
            label={t('reminders.addTime')}
            aria-label={t('reminders.addTimeFor', { name: title })}
            onPress={openForm}
          />
        )}
      </RowGroup>
    </>
  );
}
