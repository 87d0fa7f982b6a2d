import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ItemList } from '@/components/layout/ItemList';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { SPACING } from '@/constants/sizes';
import { InspectionHeading } from '@/screens/inspection/InspectionHeading';
import { NodeRow } from '@/screens/inspection/NodeRow';
import { useInspectionRows } from '@/screens/inspection/useInspectionRows';

export function InspectionList({ period }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [expandedIds, setExpandedIds] = useState([]);
  const [scrollTarget, setScrollTarget] = useState(null);
  const { summary, rows } = useInspectionRows(period, expandedIds);

  // A row at the foot of the viewport would otherwise expand out of sight.
  useEffect(() => {
    if (scrollTarget) listRef.current.scrollToIndex({ index: scrollTarget.index, animated: true });
  }, [scrollTarget]);

  function toggleRow(row) {
    const otherIds = expandedIds.filter((id) => id !== row.id);
    setExpandedIds(row.isExpanded ? otherIds : [...otherIds, row.id]);
    if (!row.isExpanded) setScrollTarget({ index: rows.indexOf(row) });
  }

  function collapseAllRows() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setExpandedIds([]);
  }

  return (
    <>
      <ItemList
        ref={listRef}
        items={rows}
        getItemType={({ node }) => node.type}
        renderItem={(row) => <NodeRow row={row} onToggle={toggleRow} />}
        refreshControl={<SyncRefreshControl />}
        header={<InspectionHeading summary={summary} />}
        footer={
          <AppText variant="caption" color="secondaryText" align="center">
            {t('common.disclaimer')}
          </AppText>
        }
      />
      {rows.some(({ isExpanded }) => isExpanded) && (
        <ActionButton
          variant="outlined"
          icon="unfold-less-horizontal"
          label={t('inspection.collapseAll')}
          onPress={collapseAllRows}
          style={styles.collapseButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  collapseButton: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
