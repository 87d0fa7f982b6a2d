import { getDaySignoff } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessDate } from '@/hooks/store/useClock';
import { useRecordSelector } from '@/hooks/store/useRecords';
import { SignedChecks } from '@/screens/checks/SignedChecks';
import { UnsignedChecks } from '@/screens/checks/UnsignedChecks';
import { useCheckItemActions } from '@/screens/checks/useCheckItemActions';

export function ChecksScreen({ route }) {
  const { phase } = route.params;
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const { editAction } = useCheckItemActions(phase);
  const signoff = useRecordSelector((recordSet) => getDaySignoff(recordSet, businessDate, phase));
  const [signedDate, setSignedDate] = useState(null);
  const screenProps = { title: t(`common.checkPhases.${phase}`), headerActions: [editAction] };

  if (signoff) {
    return (
      <SignedChecks {...screenProps} signoff={signoff} isJustSigned={signedDate === businessDate} />
    );
  }
  return (
    <UnsignedChecks
      {...screenProps}
      phase={phase}
      businessDate={businessDate}
      onSigned={() => setSignedDate(businessDate)}
    />
  );
}
