import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/sizes';

// Lists are newest first, so a new first item must come into sight rather than stay above it.
const POSITION_OPTIONS = { disabled: true };

/**
 * A FlashList with the spacing of a scrolling `Screen`, for `<Screen isScrollable={false}>`.
 * `renderItem` takes the item itself. `header`, `footer` and `placeholder` are elements.
 */
export function ItemList({ items, renderItem, header, footer, placeholder, ...listProps }) {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.block}>{renderItem(item)}</View>}
      ListHeaderComponent={header && <View style={styles.block}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.block}>{footer}</View>}
      ListEmptyComponent={placeholder}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the floating add button.
  content: { paddingTop: SPACING.md, paddingBottom: CONTROL_HEIGHT + SPACING.xl },
  block: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs + 1 },
});
