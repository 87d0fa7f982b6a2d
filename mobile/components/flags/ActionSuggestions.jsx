import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING } from '@/constants/sizes';
import { RevealViewContext } from '@/contexts/LayoutContexts';
import { useColors } from '@/hooks/useColors';

/** Returns `text` with `sentence` at its end if `isIncluded`, and otherwise without it. */
export function setSentenceIncluded(text, sentence, isIncluded) {
  const parts = text.split(sentence).map((part) => part.trim());
  return [...parts, isIncluded && sentence].filter(Boolean).join(' ');
}

/** One tap adds one of `suggestions` (`{ en, tr }`) to the text `value`, and another removes it. */
export function ActionSuggestions({ suggestions, value, onChange }) {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef(null);
  if (suggestions.length === 0) return null;

  return (
    // On a small phone the list mounts below the visible part of the sheet.
    <View
      ref={viewRef}
      onLayout={() => viewRef.current && revealView(viewRef.current)}
      style={styles.list}
    >
      <AppText variant="caption" color="secondaryText">
        {t('flags.form.suggestions')}
      </AppText>
      {suggestions.map((suggestion) => {
        const sentence = suggestion[i18n.language];
        const isIncluded = value.includes(sentence);
        const backgroundColor = isIncluded ? colors.primaryContainer : colors.background;
        return (
          <Touchable
            key={sentence}
            role="checkbox"
            aria-checked={isIncluded}
            onPress={() => onChange(setSentenceIncluded(value, sentence, !isIncluded))}
            style={[styles.suggestion, { backgroundColor }]}
          >
            <Icon name={isIncluded ? 'check' : 'plus'} color="primary" />
            <AppText style={styles.sentence}>{sentence}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs + 2 },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.md,
  },
  sentence: { flex: 1 },
});
