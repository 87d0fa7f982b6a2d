// A new completion has no `record` that links to its entry, so an add form passes the entry's
// details as `entryDetails`, both in the context and to `Fields`.

import {
  countMinutesBetween,
  findParentLog,
  getCoolingTimeErrors,
  isCoolingFailed,
  parseTemperature,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TimestampField, truncateToMinute } from '@/components/logs/TimestampField';
import { getTemperatureText } from '@/components/records/editors/formValues';
import { useNow } from '@/hooks/store/useClock';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

function getEntryDetails({ record, recordSet, entryDetails }) {
  return record ? findParentLog(recordSet, record).details : entryDetails;
}

/** A null `endedAt` follows the clock, so a form that is left open never backdates the end. */
function getChanges({ endTemperature, endedAt }, { now }) {
  return {
    endedAt: endedAt ?? truncateToMinute(now),
    endValueC: parseTemperature(endTemperature).valueC,
  };
}

function getErrors(values, context) {
  const { endedAt } = getChanges(values, context);
  const { startedAt } = getEntryDetails(context);
  return {
    endTemperature: getTemperatureError(values.endTemperature),
    endedAt: getCoolingTimeErrors({ startedAt, endedAt }, context.now).endedAt ?? null,
  };
}

function CoolingVerdict({ details, completion }) {
  const { t } = useTranslation();
  const { formatDuration, formatTemperature } = useFormatters();
  const isFailed = isCoolingFailed(details, completion);
  return (
    <Notice
      tone={isFailed ? 'error' : 'success'}
      icon={isFailed ? 'flag' : 'check'}
      title={t(isFailed ? 'records.values.notCooledInTime' : 'records.values.cooledInTime')}
      message={t('logs.cooling.result', {
        value: formatTemperature(completion.endValueC),
        duration: formatDuration(countMinutesBetween(details.startedAt, completion.endedAt)),
      })}
    />
  );
}

function CoolingCompletionFields({ form, record, entryDetails }) {
  const { t } = useTranslation();
  const context = { record, entryDetails, recordSet: useRecordSet(), now: useNow() };
  const details = getEntryDetails(context);
  const completion = getChanges(form.values, context);
  const hasErrors = Object.values(getErrors(form.values, context)).some(Boolean);
  const hasVerdict = !hasErrors && completion.endedAt > details.startedAt;
  return (
    <>
      <TemperatureField
        label={t('logs.cooling.endTemperature')}
        {...form.getFieldProps('endTemperature')}
      />
      <TimestampField
        dateLabel={t('logs.cooling.endDate')}
        timeLabel={t('logs.cooling.endTime')}
        {...form.getFieldProps('endedAt')}
        value={completion.endedAt}
      />
      {hasVerdict && <CoolingVerdict details={details} completion={completion} />}
    </>
  );
}

export const coolingCompletionEditor = {
  getInitialValues: (record, { language }) => ({
    endTemperature: getTemperatureText(record?.endValueC, language),
    endedAt: record?.endedAt ?? null,
  }),
  getErrors,
  getChanges,
  Fields: CoolingCompletionFields,
};
