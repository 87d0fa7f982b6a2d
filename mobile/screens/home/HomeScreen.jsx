import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/components/common/SectionHeading';
import { SignDiarySheet } from '@/components/diary/SignDiarySheet';
import { OpenFlagsNotice } from '@/components/flags/OpenFlagsNotice';
import { Screen } from '@/components/layout/Screen';
import { SyncRefreshControl } from '@/components/layout/SyncRefreshControl';
import { CoolingNotices } from '@/components/logs/CoolingNotices';
import { PlanNotice } from '@/components/plans/PlanNotice';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SyncNotices } from '@/components/sync/SyncNotices';
import { useBusinessDate } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';
import { HomeHeader } from '@/screens/home/HomeHeader';
import { NextUpCard } from '@/screens/home/NextUpCard';
import { ReviewNotice } from '@/screens/home/ReviewNotice';
import { ShortcutGrid } from '@/screens/home/ShortcutGrid';
import { TodayRows } from '@/screens/home/TodayRows';

export function HomeScreen() {
  const { t } = useTranslation();
  const { features } = usePlan();
  const businessDate = useBusinessDate();
  const [signingDate, setSigningDate] = useState(null);

  return (
    <Screen header={<HomeHeader />} refreshControl={<SyncRefreshControl />}>
      <OpenFlagsNotice />
      <CoolingNotices />
      <SyncNotices />
      <PlanNotice />
      {features.canWrite && <NextUpCard onSignDiary={() => setSigningDate(businessDate)} />}
      <SectionHeading title={t('common.today')} trailing={<SyncBadge />} />
      <TodayRows />
      <ReviewNotice />
      <ShortcutGrid />
      {signingDate && (
        <SignDiarySheet businessDate={signingDate} onClose={() => setSigningDate(null)} />
      )}
    </Screen>
  );
}
