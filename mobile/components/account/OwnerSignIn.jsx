import { useRoute } from '@react-navigation/native';
import { LinkRedemption } from '@/components/account/LinkRedemption';
import { SignInForm } from '@/components/account/SignInForm';

/** What a screen renders until `ownerSignIn` (from `useOwnerSignIn`) is verified. */
export function OwnerSignIn({ ownerSignIn, ...formProps }) {
  const route = useRoute();
  const { hasLink, signInWithLink, signInWithPassword, discardLink } = ownerSignIn;

  if (hasLink) return <LinkRedemption redeemLink={signInWithLink} onCancel={discardLink} />;
  return <SignInForm {...formProps} linkPurpose={route.name} onSubmit={signInWithPassword} />;
}
