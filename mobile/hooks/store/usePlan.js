import { getEffectivePlan, PLAN_FEATURES } from '@apronlog/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppServices } from '@/hooks/store/useServices';
import { useSyncState } from '@/hooks/store/useSync';

/** Returns the `plan` in force, its `features` and `trialEndsAt`. */
export function usePlan() {
  const { adapters, clockStore } = useAppServices();
  const entitlement = useSyncState(
    useShallow((state) => adapters.billing.currentEntitlement(state.entitlement)),
  );
  const plan = useStore(clockStore, ({ now }) => getEffectivePlan(entitlement, now));
  return { plan, features: PLAN_FEATURES[plan], trialEndsAt: entitlement.trialEndsAt };
}
