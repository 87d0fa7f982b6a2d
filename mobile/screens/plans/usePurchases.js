import { getActiveStaff, PLAN_FEATURES } from '@apronlog/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPermanentError } from '@/api/ApiError';
import { postPurchase } from '@/api/billingApi';
import { useAdapters, useKitchenServices, useOwnerUserId } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';

/** Buys or restores a plan. `isUnconfirmed` means that a paid receipt has not reached the server. */
export function usePurchases() {
  const { t } = useTranslation();
  const { billing } = useAdapters();
  const { client, recordStore, syncStore } = useKitchenServices();
  const { requestConfirmation, showMessage } = useFeedback();
  const ownerUserId = useOwnerUserId();
  const [requestedPlan, setRequestedPlan] = useState(null);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  async function confirmDeactivations(plan) {
    const activeStaff = getActiveStaff(recordStore.getState().recordSet);
    if (activeStaff.length <= PLAN_FEATURES[plan].maxStaffCount) return true;
    const names = activeStaff.filter(({ id }) => id !== ownerUserId).map(({ name }) => name);
    return requestConfirmation({
      title: t('plans.downgrade.title', { plan: t(`plans.names.${plan}`) }),
      message: t('plans.downgrade.message', { names: names.join(', ') }),
      confirmLabel: t('plans.downgrade.confirm'),
      isDestructive: true,
    });
  }

  /** Returns the purchased plan, or null when the receipt must be sent again. */
  async function sendReceipt(receipt) {
    try {
      return (await postPurchase(client, receipt)).plan;
    } catch (error) {
      if (isPermanentError(error)) throw error;
      return null;
    }
  }

  async function submitPurchase({ receipt }) {
    const plan = await sendReceipt(receipt);
    setIsUnconfirmed(!plan);
    if (!plan) return;
    await syncStore.syncNow();
    const isPulled = recordStore.getState().syncState.entitlement.plan === plan;
    const messageKey = isPulled ? 'plans.purchased' : 'plans.awaitingSync';
    showMessage(t(messageKey, { plan: t(`plans.names.${plan}`) }));
  }

  const [purchasePlan, isPurchasing] = useAsyncAction(async (plan) => {
    setRequestedPlan(plan);
    if (!(await confirmDeactivations(plan))) return;
    const purchase = await billing.purchase(plan);
    if (purchase) await submitPurchase(purchase);
  });

  const [restorePurchase, isRestoring] = useAsyncAction(async () => {
    const purchase = await billing.restore();
    if (purchase) await submitPurchase(purchase);
    else showMessage(t('plans.nothingToRestore'));
  });

  return {
    purchasePlan,
    restorePurchase,
    purchasingPlan: isPurchasing ? requestedPlan : null,
    isRestoring,
    isUnconfirmed,
  };
}
