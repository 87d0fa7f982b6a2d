import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ClosedDayNotice } from '@/components/kitchen/ClosedDayNotice';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { getStaffName, joinParts } from '@/i18n/records';

function OverrideNotice({ override: { open, reason, staffId, createdAt } }) {
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const attribution = t('diary.trading.markedBy', {
    name: getStaffName(staffId, context),
    time: formatters.formatFullTimestamp(createdAt),
  });
  return (
    <Notice
      tone="neutral"
      icon={open ? 'store-outline' : 'store-off-outline'}
      title={t(open ? 'diary.trading.open' : 'diary.trading.closed')}
      message={joinParts(reason, attribution)}
    />
  );
}

/** Says why `day` is closed, or who marked it as open. Renders nothing on an ordinary open day. */
export function TradingNotice({ day: { isOpen, openDateOverride }, isToday }) {
  const { t } = useTranslation();
  const isUnscheduled = !isOpen && !openDateOverride;
  return (
    <>
      {isToday && <ClosedDayNotice />}
      {!isToday && isUnscheduled && (
        <Notice tone="neutral" icon="store-off-outline" message={t('diary.trading.unscheduled')} />
      )}
      {openDateOverride && <OverrideNotice override={openDateOverride} />}
    </>
  );
}
