import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { LoadingBoundary } from '@/components/feedback/LoadingBoundary';
import { Screen } from '@/components/layout/Screen';
import { usePlanStatus } from '@/components/plans/usePlanStatus';
import { usePlan } from '@/hooks/store/usePlan';
import { useAdapters } from '@/hooks/store/useServices';
import { useLoader } from '@/hooks/useLoader';
import { PlanOffers } from '@/screens/plans/PlanOffers';
import { usePurchases } from '@/screens/plans/usePurchases';

const FEATURE_ICONS = { staff: 'account-group', probes: 'bluetooth', analytics: 'chart-bar' };

/** `route.params.feature`, a key of FEATURE_ICONS, is what the current plan lacks. */
export function PlansScreen({ route }) {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { plan } = usePlan();
  const status = usePlanStatus();
  const purchases = usePurchases();
  const [offers, setOffers] = useState(null);
  const loader = useLoader(useCallback(() => billing.getPlans().then(setOffers), [billing]));
  const feature = route.params?.feature;

  return (
    <Screen
      title={t('plans.title')}
      footer={
        purchases.isUnconfirmed && (
          <>
            <Notice tone="warning" icon="cloud-off-outline" message={t('plans.unconfirmed')} />
            <ActionButton
              label={t('plans.restore')}
              isLoading={purchases.isRestoring}
              onPress={purchases.restorePurchase}
            />
          </>
        )
      }
    >
      {feature && plan !== 'pro' && (
        <Notice icon={FEATURE_ICONS[feature]} title={t(`plans.reasons.${feature}`)} />
      )}
      {status.message && <Notice {...status} />}
      <LoadingBoundary loader={loader}>
        <PlanOffers offers={offers} purchases={purchases} />
      </LoadingBoundary>
    </Screen>
  );
}
