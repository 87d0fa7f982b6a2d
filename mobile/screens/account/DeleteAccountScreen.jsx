import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerSignIn } from '@/components/account/OwnerSignIn';
import { useOwnerSignIn } from '@/components/account/useOwnerSignIn';
import { ActionButton } from '@/components/buttons/ActionButton';
import { IconLine } from '@/components/common/IconLine';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useKitchen } from '@/hooks/store/useRecords';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

const LOSS_KEYS = ['records', 'files', 'setup', 'access'];

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { name } = useKitchen();
  const { requestConfirmation } = useFeedback();
  const ownerSignIn = useOwnerSignIn();
  const { ownerAccount, isVerified, hasLink } = ownerSignIn;
  const [hasStartedSignIn, setHasStartedSignIn] = useState(false);

  const [deleteAccount, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle', { name }),
      message: t('account.deletion.warningMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await ownerAccount.deleteKitchen();
  });

  if (!isVerified && (hasStartedSignIn || hasLink)) {
    return (
      <OwnerSignIn
        ownerSignIn={ownerSignIn}
        title={t('account.deletion.title')}
        message={t('account.deletion.signInMessage')}
      />
    );
  }
  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <ActionButton
          tone="error"
          label={t(isVerified ? 'account.deletion.title' : 'account.deletion.start')}
          isLoading={isDeleting}
          onPress={isVerified ? deleteAccount : () => setHasStartedSignIn(true)}
        />
      }
    >
      <Notice
        tone="error"
        icon="alert-outline"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warningMessage')}
      />
      <RowGroup>
        <NavigationRow
          icon="file-pdf-box"
          title={t('account.deletion.exportTitle')}
          subtitle={t('account.deletion.exportMessage')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <SectionHeading title={t('account.deletion.lossHeading')} />
      <SurfaceCard>
        {LOSS_KEYS.map((key) => (
          <IconLine
            key={key}
            icon="close"
            tone="error"
            text={t(`account.deletion.losses.${key}`)}
          />
        ))}
      </SurfaceCard>
    </Screen>
  );
}
