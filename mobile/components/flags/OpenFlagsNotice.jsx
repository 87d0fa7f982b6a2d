import { findUrgentFlag, getRecordReference } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Notice } from '@/components/common/Notice';
import { CorrectiveActionSheet } from '@/components/flags/CorrectiveActionSheet';
import { useOpenFlags } from '@/components/flags/useFlags';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { describeNextStep } from '@/i18n/flagDescriptions';

/** Counts the open flags and leads to the most urgent one. It renders nothing without one. */
export function OpenFlagsNotice() {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const flags = useOpenFlags();
  const [sheetReference, setSheetReference] = useState(null);
  const urgentFlag = findUrgentFlag(flags);

  function handlePress() {
    const reference = getRecordReference(urgentFlag.record);
    if (urgentFlag.state === 'needs_action') setSheetReference(reference);
    else if (flags.length === 1) navigation.navigate('FlagDetail', reference);
    else navigation.navigate('Flags');
  }

  return (
    <>
      {urgentFlag && (
        <Notice
          tone="error"
          icon="flag"
          title={context.t('flags.notice.title', { count: flags.length })}
          message={describeNextStep(urgentFlag, context)}
          onPress={handlePress}
        />
      )}
      {sheetReference && (
        <CorrectiveActionSheet reference={sheetReference} onClose={() => setSheetReference(null)} />
      )}
    </>
  );
}
