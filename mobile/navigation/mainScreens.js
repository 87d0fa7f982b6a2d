import { MainTabs } from '@/navigation/MainTabs';
import { ACCOUNT_SCREENS } from '@/screens/account/routes';
import { ALLERGENS_SCREENS } from '@/screens/allergens/routes';
import { ANALYTICS_SCREENS } from '@/screens/analytics/routes';
import { ARCHIVE_SCREENS } from '@/screens/archive/routes';
import { CHECKS_SCREENS } from '@/screens/checks/routes';
import { CLEANING_SCREENS } from '@/screens/cleaning/routes';
import { CONTACTS_SCREENS } from '@/screens/contacts/routes';
import { DIARY_SCREENS } from '@/screens/diary/routes';
import { DOCUMENTS_SCREENS } from '@/screens/documents/routes';
import { EQUIPMENT_SCREENS } from '@/screens/equipment/routes';
import { EXPORT_SCREENS } from '@/screens/export/routes';
import { FLAGS_SCREENS } from '@/screens/flags/routes';
import { HACCP_SCREENS } from '@/screens/haccp/routes';
import { KITCHEN_SCREENS } from '@/screens/kitchen/routes';
import { LOGS_SCREENS } from '@/screens/logs/routes';
import { PLANS_SCREENS } from '@/screens/plans/routes';
import { PROBE_SCREENS } from '@/screens/probe/routes';
import { RECORDS_SCREENS } from '@/screens/records/routes';
import { REMINDERS_SCREENS } from '@/screens/reminders/routes';
import { REVIEW_SCREENS } from '@/screens/review/routes';
import { SAFE_METHODS_SCREENS } from '@/screens/safeMethods/routes';
import { SETTINGS_SCREENS } from '@/screens/settings/routes';
import { STAFF_SCREENS } from '@/screens/staff/routes';
import { SYNC_SCREENS } from '@/screens/sync/routes';
import { TEMPERATURES_SCREENS } from '@/screens/temperatures/routes';

export const MAIN_SCREENS = {
  Tabs: MainTabs,
  ...ACCOUNT_SCREENS,
  ...ALLERGENS_SCREENS,
  ...ANALYTICS_SCREENS,
  ...ARCHIVE_SCREENS,
  ...CHECKS_SCREENS,
  ...CLEANING_SCREENS,
  ...CONTACTS_SCREENS,
  ...DIARY_SCREENS,
  ...DOCUMENTS_SCREENS,
  ...EQUIPMENT_SCREENS,
  ...EXPORT_SCREENS,
  ...FLAGS_SCREENS,
  ...HACCP_SCREENS,
  ...KITCHEN_SCREENS,
  ...LOGS_SCREENS,
  ...PLANS_SCREENS,
  ...PROBE_SCREENS,
  ...RECORDS_SCREENS,
  ...REMINDERS_SCREENS,
  ...REVIEW_SCREENS,
  ...SAFE_METHODS_SCREENS,
  ...SETTINGS_SCREENS,
  ...STAFF_SCREENS,
  ...SYNC_SCREENS,
  ...TEMPERATURES_SCREENS,
};
