import { isStaffActive } from '@apronlog/domain';
import { StyleSheet, View } from 'react-native';
import { SignInLinkHandler } from '@/components/account/SignInLinkHandler';
import { Layer } from '@/components/layout/Layer';
import { TranslationProvider } from '@/contexts/TranslationProvider';
import { useKitchenServices, useOwnerUserId } from '@/hooks/store/useServices';
import { useActiveStaff, useLockState } from '@/hooks/store/useStaff';
import { useStaffLanguage } from '@/hooks/useLanguageSetting';
import { LockOverlay } from '@/navigation/LockOverlay';
import { MAIN_SCREENS } from '@/navigation/mainScreens';
import { ScreenStack } from '@/navigation/ScreenStack';
import { ACCOUNT_SCREENS } from '@/screens/account/routes';

/** The app behind the PIN lock. The same person resumes their screen; another starts at Home. */
export function StaffRoot() {
  const { lockStore } = useKitchenServices();
  const staffMember = useActiveStaff();
  const [language] = useStaffLanguage();
  const isOwner = staffMember?.id === useOwnerUserId();
  const hasActiveStaff = Boolean(staffMember) && isStaffActive(staffMember);
  const isLocked = useLockState((state) => state.isLocked) || !hasActiveStaff;

  // The touch that finds the app idle locks it, and must not also press what is under it.
  function captureTouch() {
    lockStore.recordActivity();
    return !isLocked && lockStore.getState().isLocked;
  }

  return (
    // TalkBack and Switch Access activate a control with a click, and send no touch.
    <View
      style={styles.root}
      onStartShouldSetResponderCapture={captureTouch}
      onClickCapture={lockStore.recordActivity}
    >
      <Layer isCovered={isLocked}>
        {hasActiveStaff && (
          <TranslationProvider language={language}>
            <ScreenStack key={`${staffMember.id} ${staffMember.role}`} screens={MAIN_SCREENS}>
              {!isLocked && (
                <SignInLinkHandler routeNames={isOwner ? Object.keys(ACCOUNT_SCREENS) : []} />
              )}
            </ScreenStack>
          </TranslationProvider>
        )}
      </Layer>
      {isLocked && <LockOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
