import { getNextUpAction } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ClosedDayNotice } from '@/components/kitchen/ClosedDayNotice';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenCleaning } from '@/screens/home/useOpenCleaning';

function IdleCard({ nextAction }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const subtitle = nextAction
    ? t('home.nextUp.later', {
        name: t(`home.nextUp.names.${nextAction.type}`),
        time: formatTime(nextAction.dueAt),
      })
    : t('home.nextUp.finishedMessage');

  return (
    <RowGroup>
      <NavigationRow
        icon="check-bold"
        tone="success"
        title={t(nextAction ? 'home.nextUp.idle' : 'home.nextUp.finished')}
        subtitle={subtitle}
      />
    </RowGroup>
  );
}

/** Shows the one task to do now, with the button that starts it. */
export function NextUpCard({ onSignDiary }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const openCleaning = useOpenCleaning();
  const { type, dueAt, count, isOverdue, next } = getNextUpAction(useRecordSet(), useNow());

  if (type === 'closed') return <ClosedDayNotice />;
  if (type === 'none') return <IdleCard nextAction={next} />;

  const handlersByType = {
    opening: () => navigation.navigate('Checks', { phase: 'opening' }),
    temperature: () => navigation.navigate('TemperaturePass'),
    cleaning: openCleaning,
    closing: () => navigation.navigate('Checks', { phase: 'closing' }),
    diary: onSignDiary,
  };

  return (
    <SurfaceCard>
      <View>
        <AppText variant="caption" color={isOverdue ? 'error' : 'secondaryText'}>
          {isOverdue ? t('home.nextUp.overdue') : t('home.nextUp.due', { time: formatTime(dueAt) })}
        </AppText>
        <AppText variant="headline">{t(`home.nextUp.titles.${type}`, { count })}</AppText>
      </View>
      <ActionButton label={t(`home.nextUp.actions.${type}`)} onPress={handlersByType[type]} />
    </SurfaceCard>
  );
}
