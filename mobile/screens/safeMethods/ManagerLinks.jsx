import { getReadConfirmationSummary } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useRecordSet } from '@/hooks/store/useRecords';

export function ManagerLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outstandingStaffCount, unreviewedMethodCount } =
    getReadConfirmationSummary(useRecordSet());

  return (
    <>
      <SectionHeading title={t('safeMethods.forManagers')} />
      <RowGroup>
        <NavigationRow
          icon="account-check-outline"
          title={t('safeMethods.confirmations.title')}
          subtitle={
            outstandingStaffCount > 0
              ? t('safeMethods.confirmations.outstandingStaff', { count: outstandingStaffCount })
              : t('safeMethods.confirmations.complete')
          }
          onPress={() => navigation.navigate('ReadConfirmations')}
        />
        {unreviewedMethodCount > 0 && (
          <NavigationRow
            icon="text-box-edit-outline"
            tone="warning"
            title={t('safeMethods.review.title')}
            subtitle={t('safeMethods.review.remaining', { count: unreviewedMethodCount })}
            onPress={() => navigation.navigate('UnreviewedMethods')}
          />
        )}
      </RowGroup>
    </>
  );
}
