import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingIndicator } from '@/components/feedback/LoadingIndicator';
import { getErrorMessage } from '@/i18n/errorMessages';

/** Renders `children` once `loader` (from `useLoader`) has loaded, else a spinner or its error. */
export function LoadingBoundary({ loader, children }) {
  const { t } = useTranslation();
  if (loader.isLoaded) return children;
  if (!loader.error) return <LoadingIndicator />;
  return (
    <EmptyListPlaceholder
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, loader.error)}
      action={{ label: t('common.tryAgain'), onPress: loader.retryLoad }}
    />
  );
}
