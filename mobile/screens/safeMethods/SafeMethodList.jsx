import { isSafeMethodUnreviewed } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { getReadBadge } from '@/screens/safeMethods/readBadges';

/** `readStates` are `{ method, status }` items from `getReadProgress`. */
export function SafeMethodList({ readStates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatText } = useFormatters();

  function getSubtitle(method) {
    if (isSafeMethodUnreviewed(method)) return t('safeMethods.unreviewedShort');
    return method.presetKey ? null : t('safeMethods.custom.label');
  }

  return (
    <RowGroup>
      {readStates.map(({ method, status }) => (
        <NavigationRow
          key={method.id}
          title={formatText(method, 'title')}
          subtitle={getSubtitle(method)}
          badge={getReadBadge(t, status)}
          onPress={() => navigation.navigate('SafeMethod', { methodId: method.id })}
        />
      ))}
    </RowGroup>
  );
}
