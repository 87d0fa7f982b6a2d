import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { Notice } from '@/components/common/Notice';
import { SPACING } from '@/constants/sizes';
import { usePlan } from '@/hooks/store/usePlan';
import { useAdapters } from '@/hooks/store/useServices';
import { useIsManager } from '@/hooks/store/useStaff';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { PlanCard } from '@/screens/plans/PlanCard';

const FEATURED_PLAN = 'pro';

function UnavailableNotice({ supportEmail }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const [emailSupport] = useAsyncAction(() => links.openUrl(`mailto:${supportEmail}`));
  return (
    <Notice
      icon="email-outline"
      title={t('errors.purchase_unavailable')}
      message={supportEmail && t('plans.contactSupport', { email: supportEmail })}
      onPress={supportEmail ? emailSupport : null}
    />
  );
}

/** Lists `offers` (from `billing.getPlans`). `purchases` is from `usePurchases`. */
export function PlanOffers({ offers: { canPurchase, supportEmail, plans }, purchases }) {
  const { t } = useTranslation();
  const { plan: currentPlan } = usePlan();
  const isManager = useIsManager();
  // While a paid receipt is unconfirmed, another purchase could charge twice.
  const canChoosePlan = isManager && canPurchase && !purchases.isUnconfirmed;
  const sortedPlans = [
    ...plans.filter(({ plan }) => plan === FEATURED_PLAN),
    ...plans.filter(({ plan }) => plan !== FEATURED_PLAN),
  ];

  return (
    <>
      {!isManager && <Notice icon="account-tie-outline" message={t('plans.managersOnly')} />}
      {isManager && !canPurchase && <UnavailableNotice supportEmail={supportEmail} />}
      {sortedPlans.map(({ plan, priceText }) => (
        <PlanCard key={plan} plan={plan} priceText={priceText} isCurrent={plan === currentPlan}>
          {canChoosePlan && plan !== currentPlan && (
            <ActionButton
              variant={plan === FEATURED_PLAN ? 'filled' : 'outlined'}
              label={t('plans.choose', { plan: t(`plans.names.${plan}`) })}
              isLoading={plan === purchases.purchasingPlan}
              onPress={() => purchases.purchasePlan(plan)}
              style={styles.button}
            />
          )}
        </PlanCard>
      ))}
      {canChoosePlan && (
        <ActionButton
          variant="text"
          label={t('plans.restore')}
          isLoading={purchases.isRestoring}
          onPress={purchases.restorePurchase}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
