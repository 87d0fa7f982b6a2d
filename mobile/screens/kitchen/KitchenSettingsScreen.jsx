import { getClosures, WEEKDAYS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { LOG_ENTRY_ICONS } from '@/constants/icons';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useKitchen, useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

export function KitchenSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatLimit, formatWeekday } = useFormatters();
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

  function describeNextClosure() {
    if (!nextClosedDate) return t('kitchen.closures.nonePlanned');
    if (nextClosedDate === businessDate) return t('kitchen.closedDay.closed');
    return t('kitchen.closures.next', { date: formatDay(nextClosedDate) });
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
          onPress={() => navigation.navigate('KitchenDetails')}
        />
        <NavigationRow
          icon="clock-outline"
          title={t('kitchen.hours.title')}
          subtitle={`${describeWeekdays(kitchen)} · ${kitchen.openingTime}–${kitchen.closingTime}`}
          onPress={() => navigation.navigate('OpeningHours')}
        />
        <NavigationRow
          icon="calendar-remove-outline"
          title={t('kitchen.closures.title')}
          subtitle={describeNextClosure()}
          onPress={() => navigation.navigate('ClosedDates')}
        />
        <NavigationRow
          icon="theme-light-dark"
          title={t('kitchen.dayStart.title')}
          subtitle={kitchen.dayStartTime}
          onPress={() => navigation.navigate('DayStart')}
        />
        <NavigationRow
          icon={LOG_ENTRY_ICONS.cooling}
          title={t('kitchen.cooling.title')}
          subtitle={t('kitchen.cooling.summary', {
            limit: formatLimit(kitchen.coolingLimitC),
            minutes: kitchen.coolingLimitMinutes,
          })}
          onPress={() => navigation.navigate('CoolingLimits')}
        />
      </RowGroup>
    </Screen>
  );
}
