import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { SheetContent } from '@/components/sheets/SheetContent';
import { useFormatters } from '@/hooks/useFormatters';
import { getReadBadge } from '@/screens/safeMethods/readBadges';

/** Lists `pairs` from `getReadConfirmationSummary`, each under `getPairTitle(pair)`. */
export function ReadConfirmationSheet({ title, pairs, getPairTitle, onClose }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();

  function getSubtitle({ method, confirmation }) {
    const { version } = method;
    if (!confirmation) return t('safeMethods.confirmations.notConfirmedVersion', { version });
    const time = formatTimestamp(confirmation.confirmedAt);
    return t('safeMethods.confirmations.confirmedVersion', { version, time });
  }

  return (
    <BottomSheet onDismiss={onClose}>
      <SheetContent title={title}>
        <View>
          {pairs.map((pair) => (
            <NavigationRow
              key={`${pair.method.id} ${pair.staffMember.id}`}
              title={getPairTitle(pair)}
              subtitle={getSubtitle(pair)}
              badge={getReadBadge(t, pair.status)}
              style={styles.row}
            />
          ))}
        </View>
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
