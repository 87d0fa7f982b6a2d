import { buildReorderWrites } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/**
 * Lists configuration `records` with buttons that move each one and save the new order.
 * `getRowProps(record)` returns its `NavigationRow` props.
 */
export function SortableRecordList({ records, getRowProps }) {
  const { t } = useTranslation();
  const recordWriter = useRecordWriter();

  const [swapRecords] = useAsyncAction((firstIndex, secondIndex) => {
    const reorderedRecords = [...records];
    reorderedRecords[firstIndex] = records[secondIndex];
    reorderedRecords[secondIndex] = records[firstIndex];
    return recordWriter.saveWrites((context) => buildReorderWrites(context, reorderedRecords));
  });

  return (
    <RowGroup>
      {records.map((record, index) => {
        const rowProps = getRowProps(record);
        const name = rowProps.title;
        return (
          <View key={record.id} style={styles.row}>
            <NavigationRow {...rowProps} trailing={false} style={styles.record} />
            <IconAction
              icon="arrow-up"
              color="secondaryText"
              label={t('common.moveUp', { name })}
              isDisabled={index === 0}
              onPress={() => swapRecords(index, index - 1)}
            />
            <IconAction
              icon="arrow-down"
              color="secondaryText"
              label={t('common.moveDown', { name })}
              isDisabled={index === records.length - 1}
              onPress={() => swapRecords(index, index + 1)}
            />
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  record: { flex: 1, paddingRight: 0 },
});
