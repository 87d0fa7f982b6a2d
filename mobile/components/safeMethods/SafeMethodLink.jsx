import { findSafeMethodByKey } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { IconAction } from '@/components/buttons/IconAction';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

/** Opens the method of `safeMethodKey` above the current screen, which keeps its state. */
export function SafeMethodLink({ safeMethodKey, isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatText } = useFormatters();
  const method = useRecordSelector((recordSet) => findSafeMethodByKey(recordSet, safeMethodKey));
  if (!method) return null;

  const buttonProps = {
    icon: 'book-open-variant',
    label: t('safeMethods.link', { title: formatText(method, 'title') }),
    onPress() {
      Keyboard.dismiss();
      navigation.navigate('SafeMethod', { methodId: method.id });
    },
  };
  if (isCompact) return <IconAction color="primary" {...buttonProps} />;
  return <ActionButton variant="text" {...buttonProps} />;
}
