import { getCheckItems } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Screen } from '@/components/layout/Screen';
import { SortableRecordList } from '@/components/rows/SortableRecordList';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';
import { NoCheckItemsPlaceholder } from '@/screens/checks/NoCheckItemsPlaceholder';
import { useCheckItemActions } from '@/screens/checks/useCheckItemActions';

export function CheckItemsScreen({ navigation, route }) {
  const { phase } = route.params;
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const { addAction } = useCheckItemActions(phase);
  const items = getCheckItems(useRecordSet(), phase);

  function getRowProps(item) {
    return {
      title: formatText(item, 'label'),
      onPress: () => navigation.navigate('CheckItemForm', { phase, itemId: item.id }),
    };
  }

  return (
    <Screen title={t(`checks.items.title.${phase}`)} addAction={items.length > 0 && addAction}>
      {items.length > 0 ? (
        <>
          <AppText variant="caption" color="secondaryText">
            {t('checks.items.hint')}
          </AppText>
          <SortableRecordList records={items} getRowProps={getRowProps} />
        </>
      ) : (
        <NoCheckItemsPlaceholder phase={phase} />
      )}
    </Screen>
  );
}
