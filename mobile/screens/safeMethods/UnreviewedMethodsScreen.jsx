import { getSafeMethods, getSafeMethodSection, isSafeMethodUnreviewed } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SECTION_ICONS } from '@/components/safeMethods/sectionIcons';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

export function UnreviewedMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatText } = useFormatters();
  const methods = getSafeMethods(useRecordSet()).filter(isSafeMethodUnreviewed);

  return (
    <Screen title={t('safeMethods.review.title')}>
      {methods.length > 0 ? (
        <Notice icon="information-outline" message={t('safeMethods.review.guidance')} />
      ) : (
        <EmptyListPlaceholder
          icon="check-circle-outline"
          title={t('safeMethods.review.complete')}
        />
      )}
      <RowGroup>
        {methods.map((method) => (
          <NavigationRow
            key={method.id}
            {...SECTION_ICONS[getSafeMethodSection(method)]}
            title={formatText(method, 'title')}
            onPress={() => navigation.navigate('SafeMethod', { methodId: method.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
