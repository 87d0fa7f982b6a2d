import { getKitchen, getRecordReference, listNotifications } from '@apronlog/domain';
import { describeFlag, describeNextStep } from '@/i18n/flagDescriptions';
import { createFormatters, getCurrentDates } from '@/i18n/formatters';

function buildContent({ type, count, flag }, context) {
  const { t } = context;
  if (type !== 'recheck') {
    return {
      title: t(`reminders.notifications.${type}.title`),
      body: t(`reminders.notifications.${type}.body`, { count }),
      data: { type },
    };
  }
  return {
    title: t('flags.recheck.title', { name: describeFlag(flag, context).name }),
    body: describeNextStep(flag, context),
    data: { type, reference: getRecordReference(flag.record) },
  };
}

/** Lists the `Notifier.schedule` arguments of `listNotifications`, in the language of `i18n`. */
export function listNotificationRequests(recordSet, { now, entitlement, i18n }) {
  const { t, language } = i18n;
  const kitchen = getKitchen(recordSet);
  const { timeZone } = kitchen;
  const formatters = createFormatters({ t, language, timeZone, ...getCurrentDates(now, kitchen) });

  return listNotifications(recordSet, { now, entitlement }).map((notification) => {
    const content = buildContent(notification, { t, formatters, recordSet });
    // The Notifier reports only ids, so a change of text must change the id.
    const id = [notification.id, content.title, content.body].join(' ');
    return { id, fireAt: notification.fireAt, ...content };
  });
}
