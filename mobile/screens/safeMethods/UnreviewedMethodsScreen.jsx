import { isSafeMethodUnreviewed } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { SafeMethodList } from '@/screens/safeMethods/SafeMethodList';
import { useReadProgress } from '@/screens/safeMethods/useReadProgress';

export function UnreviewedMethodsScreen() {
  const { t } = useTranslation();
  const readStates = useReadProgress().readStates.filter(({ method }) =>
    isSafeMethodUnreviewed(method),
  );

  return (
    <Screen title={t('safeMethods.review.title')}>
      {readStates.length > 0 ? (
        <Notice icon="information-outline" message={t('safeMethods.review.guidance')} />
      ) : (
        <EmptyListPlaceholder
          icon="check-circle-outline"
          title={t('safeMethods.review.complete')}
        />
      )}
      <SafeMethodList readStates={readStates} />
    </Screen>
  );
}
