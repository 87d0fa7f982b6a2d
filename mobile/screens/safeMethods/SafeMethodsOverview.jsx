import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/Notice';
import { SectionHeading } from '@/components/common/SectionHeading';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SECTION_ICONS } from '@/components/safeMethods/sectionIcons';
import { useCanConfigure, useIsManager } from '@/hooks/store/useStaff';
import { ManagerLinks } from '@/screens/safeMethods/ManagerLinks';
import { getSectionBadge } from '@/screens/safeMethods/readBadges';
import { ReadProgressCard } from '@/screens/safeMethods/ReadProgressCard';
import { SafeMethodList } from '@/screens/safeMethods/SafeMethodList';
import { useReadProgress } from '@/screens/safeMethods/useReadProgress';

export function SafeMethodsOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const canConfigure = useCanConfigure();
  const { readCount, relevantCount, changedCount, sections, readStates } = useReadProgress();

  return (
    <>
      {relevantCount > 0 && (
        <ReadProgressCard readCount={readCount} relevantCount={relevantCount} />
      )}
      {changedCount > 0 && (
        <>
          <SectionHeading title={t('safeMethods.changedSinceRead')} color="warning" />
          <SafeMethodList readStates={readStates.filter(({ status }) => status === 'changed')} />
          <SectionHeading title={t('safeMethods.allMethods')} />
        </>
      )}
      {sections.map(({ section, methods, ...counts }) => (
        <RowGroup key={section}>
          <NavigationRow
            {...SECTION_ICONS[section]}
            title={t(`common.safeMethodSections.${section}`)}
            subtitle={t('safeMethods.methodCount', { count: methods.length })}
            badge={getSectionBadge(t, counts)}
            onPress={() => navigation.navigate('SafeMethodSection', { section })}
          />
        </RowGroup>
      ))}
      {isManager && <ManagerLinks />}
      <Notice
        icon="information-outline"
        message={t('safeMethods.custom.notice')}
        onPress={canConfigure && (() => navigation.navigate('SafeMethodForm', {}))}
      />
      <AppText variant="caption" color="secondaryText">
        {t('safeMethods.noEndorsement')}
      </AppText>
    </>
  );
}
