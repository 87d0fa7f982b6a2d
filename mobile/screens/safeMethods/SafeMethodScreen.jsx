import { getReadState, getSafeMethodSection } from '@apronlog/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { SafeMethodText } from '@/components/safeMethods/SafeMethodText';
import { useRecord, useRecordSet } from '@/hooks/store/useRecords';
import { useActiveStaff, useCanConfigure } from '@/hooks/store/useStaff';
import { LocalProcedureSheet } from '@/screens/safeMethods/LocalProcedureSheet';
import { ReadConfirmationFooter } from '@/screens/safeMethods/ReadConfirmationFooter';
import { SafeMethodControls } from '@/screens/safeMethods/SafeMethodControls';

export function SafeMethodScreen({ navigation, route }) {
  const { methodId } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const canConfigure = useCanConfigure();
  const method = useRecord('safeMethods', methodId);
  const { status, confirmation } = getReadState(useRecordSet(), method, useActiveStaff().id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (isFocused && method.archived) navigation.goBack();
  }, [isFocused, method.archived, navigation]);

  const editAction = canConfigure && {
    icon: 'pencil-outline',
    label: t('safeMethods.edit'),
    onPress: () => navigation.navigate('SafeMethodForm', { methodId }),
  };
  const localProcedureAction = canConfigure && (
    <ActionButton
      variant="outlined"
      icon="pencil-outline"
      label={t(`safeMethods.localProcedure.${method.localProcedure ? 'edit' : 'write'}`)}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  // The key resets the scroll position for the next method.
  return (
    <Screen
      key={methodId}
      title={t(`common.safeMethodSections.${getSafeMethodSection(method)}`)}
      headerActions={[editAction]}
      footer={
        !method.notRelevant && (
          <ReadConfirmationFooter method={method} confirmation={confirmation} />
        )
      }
    >
      {status === 'changed' && (
        <Notice tone="warning" icon="update" message={t('safeMethods.changedNotice')} />
      )}
      <SafeMethodText method={method} localProcedureAction={localProcedureAction} />
      {canConfigure && <SafeMethodControls method={method} />}
      {isSheetOpen && (
        <LocalProcedureSheet methodId={methodId} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
