import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '@/hooks/store/useServices';
import { useFeedback } from '@/hooks/useFeedback';

/**
 * A child of a `ScreenStack`. It passes an opened link's `token` to the route that requested it, if
 * that is in `routeNames`, or else to `fallbackRouteName`. A link for one of `deferredRouteNames`
 * is left for another stack. Any other link is refused without being redeemed.
 */
export function SignInLinkHandler({ routeNames = [], deferredRouteNames = [], fallbackRouteName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage, showError } = useFeedback();
  const { signInLinkStore } = useAppServices();
  const token = useStore(signInLinkStore, (state) => state.token);

  const handleLink = useEffectEvent(() => {
    const purpose = signInLinkStore.getRequestedPurpose();
    if (deferredRouteNames.includes(purpose)) return;
    signInLinkStore.clearToken();

    const routeName = routeNames.includes(purpose) ? purpose : fallbackRouteName;
    if (routeName) {
      navigation.navigate(routeName, { token }, { pop: true });
      return;
    }
    showMessage(t('account.link.ignored'));
    signInLinkStore.markLinkHandled(token).catch(showError);
  });

  useEffect(() => {
    if (token) handleLink();
  }, [token]);

  return null;
}
