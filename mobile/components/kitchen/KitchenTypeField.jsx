import { KITCHEN_TYPES } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { FieldFrame } from '@/components/inputs/FieldFrame';
import { RADIUS, SPACING } from '@/constants/sizes';
import { useColors } from '@/hooks/useColors';

const TYPE_ICONS = {
  takeaway: 'food-takeout-box-outline',
  restaurant: 'silverware-fork-knife',
  cafe: 'coffee-outline',
  food_truck: 'truck-outline',
};

function KitchenTypeOption({ type, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const optionColors = {
    backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
    borderColor: isSelected ? colors.primary : colors.border,
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, optionColors]}
    >
      <Icon name={TYPE_ICONS[type]} size="lg" color={isSelected ? 'primary' : 'secondaryText'} />
      <AppText variant="subtitle" color={isSelected ? 'primary' : 'text'} align="center">
        {t(`common.kitchenTypes.${type}`)}
      </AppText>
      {isSelected && (
        <View style={styles.indicator}>
          <Icon name="check-circle" color="primary" />
        </View>
      )}
    </Touchable>
  );
}

export function KitchenTypeField({ value, onChange, hint }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('kitchen.details.type')} hint={hint}>
      <View role="radiogroup" style={styles.grid}>
        {KITCHEN_TYPES.map((type) => (
          <KitchenTypeOption
            key={type}
            type={type}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  indicator: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
