import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { SafeMethodSearchResults } from '@/screens/safeMethods/SafeMethodSearchResults';
import { SafeMethodsOverview } from '@/screens/safeMethods/SafeMethodsOverview';

export function SafeMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const addAction = useCanConfigure() && {
    icon: 'plus',
    label: t('safeMethods.add'),
    onPress: () => navigation.navigate('SafeMethodForm', {}),
  };

  return (
    <Screen title={t('more.items.safeMethods')} headerActions={[addAction]}>
      <SearchField label={t('safeMethods.search.label')} value={query} onChange={setQuery} />
      {query.trim() ? <SafeMethodSearchResults query={query} /> : <SafeMethodsOverview />}
    </Screen>
  );
}
