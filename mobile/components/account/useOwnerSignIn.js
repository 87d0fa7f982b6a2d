import { countMinutesBetween } from '@apronlog/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { postLogin } from '@/api/authApi';
import { useNow } from '@/hooks/store/useClock';
import { useAppServices, useKitchenServices } from '@/hooks/store/useServices';
import { createOwnerAccount } from '@/stores/ownerAccount';

// The device is shared, so a screen that the owner walks away from must not stay verified.
const VERIFICATION_TIMEOUT_MINUTES = 10;

/** The state of "the owner signs in again" for one screen. Pass the result to `OwnerSignIn`. */
export function useOwnerSignIn() {
  const navigation = useNavigation();
  const token = useRoute().params?.token;
  const appServices = useAppServices();
  const kitchenServices = useKitchenServices();
  const { httpClient, signInLinkStore, getNow } = appServices;
  const now = useNow();
  const [ownerAccount] = useState(() => createOwnerAccount(appServices, kitchenServices));
  const [verifiedAt, setVerifiedAt] = useState(null);

  const discardLink = useCallback(() => navigation.setParams({ token: undefined }), [navigation]);

  const signInWithLink = useCallback(async () => {
    await ownerAccount.reauthenticateOwner(() => signInLinkStore.redeemLink(token));
    setVerifiedAt(getNow());
    discardLink();
  }, [ownerAccount, signInLinkStore, token, getNow, discardLink]);

  async function signInWithPassword(credentials) {
    await ownerAccount.reauthenticateOwner(() => postLogin(httpClient, credentials));
    setVerifiedAt(getNow());
  }

  return {
    ownerAccount,
    isVerified:
      verifiedAt !== null && countMinutesBetween(verifiedAt, now) < VERIFICATION_TIMEOUT_MINUTES,
    hasLink: Boolean(token),
    signInWithPassword,
    signInWithLink,
    discardLink,
  };
}
