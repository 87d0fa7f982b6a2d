import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { SheetContext } from '@/contexts/LayoutContexts';

/**
 * The layout inside a `BottomSheet`: a heading, `children` and a fixed `footer`. The heading scrolls
 * too, since a long one would leave no room for a field above the keyboard.
 */
export function SheetContent({ title, subtitle, icon, tone, footer, children }) {
  const { t } = useTranslation();
  const { requestDismiss } = useContext(SheetContext);

  return (
    <>
      <ScrollArea
        persistentScrollbar
        style={styles.scrollArea}
        contentStyle={[styles.content, !footer && styles.contentWithoutFooter]}
      >
        <View style={styles.header}>
          {icon && <IconTile icon={icon} tone={tone} />}
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            )}
          </View>
          {requestDismiss && (
            <IconAction icon="close" label={t('common.close')} onPress={requestDismiss} />
          )}
        </View>
        {children}
      </ScrollArea>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.sm,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  scrollArea: { flexGrow: 0, marginTop: SPACING.sm },
  content: { paddingVertical: SPACING.sm },
  contentWithoutFooter: { paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
