import { matchesSearch, SAFE_METHOD_TEXT_FIELDS } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { useFormatters } from '@/hooks/useFormatters';
import { SafeMethodList } from '@/screens/safeMethods/SafeMethodList';
import { useReadProgress } from '@/screens/safeMethods/useReadProgress';

export function SafeMethodSearchResults({ query }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const matches = useReadProgress().readStates.filter(({ method }) =>
    matchesSearch(
      SAFE_METHOD_TEXT_FIELDS.map((field) => formatText(method, field)).join(' '),
      query,
    ),
  );

  if (matches.length > 0) return <SafeMethodList readStates={matches} />;
  return (
    <EmptyListPlaceholder
      icon="magnify"
      title={t('safeMethods.search.emptyTitle')}
      message={t('safeMethods.search.emptyMessage')}
    />
  );
}
