import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { canRetryRequest } from '@/components/account/requestErrors';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';

/** The submit button of a `useRequestForm`, under the reason for which its last request failed. */
export function RequestFormFooter({ form, label }) {
  const { t } = useTranslation();
  const { requestError } = form;
  return (
    <>
      {requestError && (
        <View accessible role="alert" aria-live="polite">
          <Notice
            tone="error"
            icon="alert-circle-outline"
            message={getErrorMessage(t, requestError)}
          />
        </View>
      )}
      <ActionButton
        label={requestError && canRetryRequest(requestError) ? t('common.tryAgain') : label}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
