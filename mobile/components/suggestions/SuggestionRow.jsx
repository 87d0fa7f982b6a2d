import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { StatusBadge } from '@/components/common/StatusBadge';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { EQUIPMENT_ICONS } from '@/constants/icons';

/** An added suggestion keeps its row, so that a double tap cannot add the next one. */
export function SuggestionRow({ suggestion, subtitle, isAdded, onPress }) {
  const { t, i18n } = useTranslation();
  const name = suggestion.name[i18n.language];
  const rowProps = { icon: EQUIPMENT_ICONS[suggestion.kind], title: name, subtitle };

  if (isAdded) {
    return (
      <NavigationRow
        {...rowProps}
        trailing={<StatusBadge tone="success" icon="check" label={t('setup.picker.added')} />}
      />
    );
  }
  return (
    <NavigationRow
      {...rowProps}
      aria-label={t('setup.picker.addNamed', { name })}
      trailing={<Icon name="plus-circle-outline" color="primary" />}
      onPress={onPress}
    />
  );
}
