import { useTranslation } from 'react-i18next';
import { canRetryRequest } from '@/components/account/requestErrors';
import { ActionButton } from '@/components/buttons/ActionButton';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { LoadingIndicator } from '@/components/feedback/LoadingIndicator';
import { Screen } from '@/components/layout/Screen';
import { useLoader } from '@/hooks/useLoader';
import { getErrorMessage } from '@/i18n/errorMessages';

/** A screen that runs the memoized `redeemLink`, and shows its progress or its failure. */
export function LinkRedemption({ redeemLink, onCancel }) {
  const { t } = useTranslation();
  const { error, retryLoad } = useLoader(redeemLink);

  if (!error) {
    return (
      <Screen>
        <LoadingIndicator title={t('account.link.progress')} />
      </Screen>
    );
  }
  const canRetry = canRetryRequest(error);
  return (
    <Screen
      footer={
        <>
          {canRetry && <ActionButton label={t('common.tryAgain')} onPress={retryLoad} />}
          <ActionButton
            variant={canRetry ? 'outlined' : 'filled'}
            label={t('account.link.otherWay')}
            onPress={onCancel}
          />
        </>
      }
    >
      <EmptyListPlaceholder
        icon="link-variant-off"
        title={t('account.link.failed')}
        message={getErrorMessage(t, error)}
      />
    </Screen>
  );
}
