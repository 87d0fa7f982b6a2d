import { getAllRecords } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useKindDescription } from '@/components/kitchen/EquipmentKindField';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SortableRecordList } from '@/components/rows/SortableRecordList';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { useRecords, useRecordSelector } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

export function EquipmentScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const describeKind = useKindDescription();
  const currentItems = useRecords('equipment');
  const allItems = useRecordSelector((recordSet) => getAllRecords(recordSet, 'equipment'));
  const archivedItems = allItems.filter(({ archived }) => archived);
  const isEmpty = currentItems.length === 0;

  const addAction = {
    label: t('setup.lists.equipment.add'),
    onPress: () => navigation.navigate('Suggestions', { listName: 'equipment' }),
  };

  function getRowProps(item) {
    const routeName = item.archived ? 'EquipmentDetail' : 'EquipmentForm';
    return {
      icon: EQUIPMENT_ICONS[item.kind],
      tone: item.archived ? 'neutral' : 'primary',
      title: formatText(item, 'name'),
      subtitle: describeKind(item.kind),
      onPress: () => navigation.navigate(routeName, { equipmentId: item.id }),
    };
  }

  return (
    <Screen title={t('equipment.title')} addAction={!isEmpty && addAction}>
      {isEmpty && (
        <EmptyListPlaceholder
          icon={EQUIPMENT_ICONS.fridge}
          title={t('equipment.empty.title')}
          message={t('equipment.empty.message')}
          action={addAction}
        />
      )}
      {!isEmpty && (
        <>
          <AppText variant="caption" color="secondaryText">
            {t('equipment.orderHint')}
          </AppText>
          <SortableRecordList records={currentItems} getRowProps={getRowProps} />
        </>
      )}
      {archivedItems.length > 0 && <SectionHeading title={t('equipment.archived')} />}
      <RowGroup>
        {archivedItems.map((item) => (
          <NavigationRow key={item.id} {...getRowProps(item)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
