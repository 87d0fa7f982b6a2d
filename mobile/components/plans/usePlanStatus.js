import { countTrialDaysLeft, TRIAL_WARNING_DAY_COUNT } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/store/useClock';
import { usePlan } from '@/hooks/store/usePlan';

/** Describes the plan in force as `Notice` props. `tone` is 'warning' in a trial's last days. */
export function usePlanStatus() {
  const { t } = useTranslation();
  const { plan, trialEndsAt } = usePlan();
  const now = useNow();
  const title = t(`plans.names.${plan}`);

  if (plan === 'expired') {
    const message = t('plans.statusMessages.expired');
    return { tone: 'error', icon: 'lock-outline', title, message };
  }
  if (plan !== 'trial') return { tone: 'primary', icon: 'star-outline', title };

  const dayCount = countTrialDaysLeft({ trialEndsAt }, now);
  return {
    tone: dayCount <= TRIAL_WARNING_DAY_COUNT ? 'warning' : 'primary',
    icon: 'timer-sand',
    title: t('plans.trialStatus', { count: dayCount }),
    message: t('plans.statusMessages.trial'),
  };
}
