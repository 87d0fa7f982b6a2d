import { getClosures, WEEKDAYS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useKitchen, useRecordSet } from '@/hooks/store/useRecords';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { useFormatters } from '@/hooks/useFormatters';

export function KitchenSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatLimit, formatWeekday } = useFormatters();
  const canConfigure = useCanConfigure();
  const kitchen = useKitchen();
  const businessDate = useBusinessDate();
  const nextClosedDate = getClosures(useRecordSet())
    .flatMap(({ dates }) => dates)
    .sort()
    .find((date) => date >= businessDate);

  function describeWeekdays({ openWeekdays }) {
    if (openWeekdays.length === 0) return t('kitchen.hours.noWeekdays');
    if (openWeekdays.length === WEEKDAYS.length) return t('kitchen.hours.everyDay');
    return openWeekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  }

  function createPressHandler(routeName) {
    return canConfigure && (() => navigation.navigate(routeName));
  }

  return (
    <Screen title={t('kitchen.title')}>
      <RowGroup>
        <NavigationRow
          icon="store-outline"
          title={t('kitchen.details.title')}
          subtitle={[
            kitchen.name,
            t(`common.kitchenTypes.${kitchen.type}`),
            t(`common.languages.${kitchen.locale}`),
          ].join(' · ')}
          onPress={createPressHandler('KitchenDetails')}
        />
        <NavigationRow
          icon="clock-outline"
          title={t('kitchen.hours.title')}
          subtitle={`${describeWeekdays(kitchen)} · ${kitchen.openingTime}–${kitchen.closingTime}`}
          onPress={createPressHandler('OpeningHours')}
        />
        <NavigationRow
          icon="calendar-remove-outline"
          title={t('kitchen.closures.title')}
          subtitle={
            nextClosedDate
              ? t('kitchen.closures.next', { date: formatDay(nextClosedDate) })
              : t('kitchen.closures.nonePlanned')
          }
          onPress={createPressHandler('ClosedDates')}
        />
        <NavigationRow
          icon="theme-light-dark"
          title={t('kitchen.dayStart.title')}
          subtitle={kitchen.dayStartTime}
          onPress={createPressHandler('DayStart')}
        />
        <NavigationRow
          icon={LOG_ENTRY_ICONS.cooling}
          title={t('kitchen.cooling.title')}
          subtitle={t('kitchen.cooling.summary', {
            limit: formatLimit(kitchen.coolingLimitC),
            minutes: kitchen.coolingLimitMinutes,
          })}
          onPress={createPressHandler('CoolingLimits')}
        />
      </RowGroup>
    </Screen>
  );
}
