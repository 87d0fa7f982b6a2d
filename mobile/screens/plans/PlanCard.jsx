import { ARCHIVE_MONTH_COUNT, PLAN_FEATURES } from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { SPACING } from '@/constants/sizes';

const INCLUDED_APPEARANCE = { icon: 'check', tone: 'success' };
const EXCLUDED_APPEARANCE = { icon: 'minus', tone: 'secondaryText', textColor: 'secondaryText' };

function listFeatures(t, { maxStaffCount, hasProbes, hasAnalytics }) {
  const staffText = Number.isFinite(maxStaffCount)
    ? t('plans.features.staff', { count: maxStaffCount })
    : t('plans.features.unlimitedStaff');
  return [
    { isIncluded: true, text: t('plans.features.logs') },
    { isIncluded: true, text: t('plans.features.archive', { months: ARCHIVE_MONTH_COUNT }) },
    { isIncluded: true, text: staffText },
    { isIncluded: hasProbes, text: t(`plans.features.${hasProbes ? 'probes' : 'noProbes'}`) },
    {
      isIncluded: hasAnalytics,
      text: t(`plans.features.${hasAnalytics ? 'analytics' : 'noAnalytics'}`),
    },
  ];
}

export function PlanCard({ plan, priceText, isCurrent, children }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {t(`plans.names.${plan}`)}
        </AppText>
        {isCurrent && <StatusBadge tone="success" icon="check" label={t('plans.current')} />}
        {Boolean(priceText) && (
          <AppText variant="subtitle" align="right" style={styles.price}>
            {t('plans.price', { price: priceText })}
          </AppText>
        )}
      </View>
      {listFeatures(t, PLAN_FEATURES[plan]).map(({ text, isIncluded }) => (
        <IconLine
          key={text}
          text={text}
          {...(isIncluded ? INCLUDED_APPEARANCE : EXCLUDED_APPEARANCE)}
        />
      ))}
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  price: { flexGrow: 1 },
});
