import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Screen } from '@/components/layout/Screen';
import { NavigationRow } from '@/components/rows/NavigationRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useKitchenServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const [startInspection] = useAsyncAction(useKitchenServices().lockStore.startInspection);

  function createLink(key, icon, routeName) {
    return { key, icon, onPress: () => navigation.navigate(routeName) };
  }

  const itemsByGroup = {
    kitchen: [
      createLink('otherLogs', 'truck', 'OtherLogs'),
      createLink('dishes', 'peanut', 'Dishes'),
      createLink('safeMethods', 'book-check', 'SafeMethods'),
      createLink('haccp', 'shield-check', 'Haccp'),
    ],
    reports: [
      { key: 'inspection', icon: 'clipboard-search', onPress: startInspection },
      createLink('export', 'file-pdf-box', 'Export'),
      createLink('archive', 'archive', 'Archive'),
      createLink('analytics', 'chart-bar', 'Analytics'),
    ],
    business: [
      createLink('staff', 'account-group', 'Staff'),
      createLink('documents', 'folder', 'Documents'),
      createLink('contacts', 'phone', 'Contacts'),
      createLink('settings', 'cog', 'Settings'),
    ],
  };

  return (
    <Screen title={t('common.tabs.more')}>
      {Object.entries(itemsByGroup).map(([group, items]) => (
        <Fragment key={group}>
          <SectionHeading title={t(`more.groups.${group}`)} />
          <RowGroup>
            {items.map(({ key, icon, onPress }) => (
              <NavigationRow
                key={key}
                icon={icon}
                title={t(`more.items.${key}`)}
                onPress={onPress}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
