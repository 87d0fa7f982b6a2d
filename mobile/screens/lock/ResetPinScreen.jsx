import { buildUpdateWrite, getRecord } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OwnerSignIn } from '@/components/account/OwnerSignIn';
import { SignInLinkHandler } from '@/components/account/SignInLinkHandler';
import { useOwnerSignIn } from '@/components/account/useOwnerSignIn';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { UniquePinPad } from '@/components/staff/UniquePinPad';
import { useRecordWriter } from '@/hooks/store/useRecords';
import { useOwnerUserId } from '@/hooks/store/useServices';
import { useLockState } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

/** Changes the owner's PIN and goes back. It never unlocks: the new PIN must still be typed. */
export function ResetPinScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const recordWriter = useRecordWriter();
  const ownerUserId = useOwnerUserId();
  const isInspecting = useLockState((state) => state.isInspecting);
  const ownerSignIn = useOwnerSignIn();

  const [savePin] = useAsyncAction(async (pinHash) => {
    // The author is the owner, not whoever last unlocked the app.
    await recordWriter.saveWrites((context, recordSet) => [
      buildUpdateWrite(
        { ...context, staffId: ownerUserId },
        getRecord(recordSet, 'staff', ownerUserId),
        { pinHash },
      ),
    ]);
    showMessage(t('lock.reset.saved'));
    navigation.goBack();
  });

  if (ownerSignIn.isVerified) {
    return (
      <Screen title={t('lock.reset.newPinTitle')} contentStyle={styles.content}>
        <UniquePinPad staffId={ownerUserId} onComplete={savePin} />
      </Screen>
    );
  }
  return (
    <>
      <OwnerSignIn
        ownerSignIn={ownerSignIn}
        title={t('lock.reset.title')}
        message={t('lock.reset.ownerMessage')}
        notice={
          <Notice
            icon="account-supervisor-outline"
            title={t('lock.reset.staffTitle')}
            message={t('lock.reset.staffMessage')}
          />
        }
      />
      {/* Inspection Mode's stack has no handler, so a link acts only while this screen is open. */}
      {isInspecting && <SignInLinkHandler routeNames={[route.name]} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
