import { getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';

/** Returns `openRecord(record)`. It pushes `routeName`, so that one record can open another. */
export function useOpenRecord(routeName) {
  const navigation = useNavigation();
  return (record) => {
    // The second tap of a double tap would push the screen again.
    if (navigation.isFocused()) navigation.push(routeName, getRecordReference(record));
  };
}
