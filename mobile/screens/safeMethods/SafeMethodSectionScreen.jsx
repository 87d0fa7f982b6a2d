import { useTranslation } from 'react-i18next';
import { EmptyListPlaceholder } from '@/components/common/EmptyListPlaceholder';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/layout/Screen';
import { SECTION_ICONS } from '@/components/safeMethods/sectionIcons';
import { useCanConfigure } from '@/hooks/store/useStaff';
import { SafeMethodList } from '@/screens/safeMethods/SafeMethodList';
import { useReadProgress } from '@/screens/safeMethods/useReadProgress';

export function SafeMethodSectionScreen({ navigation, route }) {
  const { section } = route.params;
  const { t } = useTranslation();
  const { methods } = useReadProgress().sections.find((item) => item.section === section);
  const addAction = useCanConfigure() && {
    icon: 'plus',
    label: t('safeMethods.add'),
    onPress: () => navigation.navigate('SafeMethodForm', { section }),
  };

  return (
    <Screen title={t(`common.safeMethodSections.${section}`)} headerActions={[addAction]}>
      <Notice {...SECTION_ICONS[section]} message={t(`safeMethods.sectionSummaries.${section}`)} />
      <SafeMethodList readStates={methods} />
      {methods.length === 0 && (
        <EmptyListPlaceholder
          icon="book-open-variant"
          title={t('safeMethods.empty.title')}
          message={t('safeMethods.empty.message')}
          action={addAction}
        />
      )}
    </Screen>
  );
}
