import {
  DELIVERY_LIMITS_C,
  DELIVERY_STORAGE_TYPES,
  getSupplierSuggestions,
  getTextError,
  isDeliveryTooWarm,
  TEXT_LIMITS,
} from '@apronlog/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { getTemperatureError, TemperatureField } from '@/components/inputs/TemperatureField';
import { TextField } from '@/components/inputs/TextField';
import {
  getNoteError,
  getTemperatureText,
  parseOptionalTemperature,
} from '@/components/records/editors/formValues';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useFormatters } from '@/hooks/useFormatters';

/** `accepted` is null until someone chooses, and until then follows the temperature. */
function getVerdict({ storageType, temperature, accepted }) {
  const valueC = storageType === 'ambient' ? null : parseOptionalTemperature(temperature);
  const isTooWarm = isDeliveryTooWarm({ storageType, valueC });
  return { valueC, isTooWarm, accepted: accepted ?? !isTooWarm };
}

function SupplierField({ value, onChange, error }) {
  const { t } = useTranslation();
  const names = getSupplierSuggestions(useRecordSet(), value);
  return (
    <>
      <TextField
        label={t('logs.delivery.supplier')}
        autoCapitalize="words"
        autoCorrect={false}
        value={value}
        onChange={onChange}
        error={error}
      />
      {names.length > 0 && !names.includes(value) && (
        <ChoiceField
          options={names.map((name) => ({ value: name, label: name }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}

function DeliveryFields({ form, record }) {
  const { t } = useTranslation();
  const { formatLimit } = useFormatters();
  const { storageType } = form.values;
  const { isTooWarm, accepted } = getVerdict(form.values);

  // In a new entry, an acceptance applies only to the measurement that it was chosen for.
  function updateMeasurement(changes) {
    const isAcceptanceStale = !record && form.values.accepted;
    form.updateValues(isAcceptanceStale ? { ...changes, accepted: null } : changes);
  }

  return (
    <>
      <SupplierField {...form.getFieldProps('supplier')} />
      <TextField label={t('logs.delivery.items')} {...form.getFieldProps('items')} />
      <ChoiceField
        label={t('logs.delivery.storageType')}
        options={DELIVERY_STORAGE_TYPES.map((value) => ({
          value,
          label: t(`common.storageTypes.${value}`),
        }))}
        value={storageType}
        onChange={(value) => updateMeasurement({ storageType: value })}
      />
      {storageType !== 'ambient' && (
        <TemperatureField
          label={t('logs.delivery.temperature')}
          hint={t('logs.delivery.limit', { limit: formatLimit(DELIVERY_LIMITS_C[storageType]) })}
          startsNegative={storageType === 'frozen'}
          {...form.getFieldProps('temperature')}
          onChange={(temperature) => updateMeasurement({ temperature })}
        />
      )}
      {isTooWarm && (
        <Notice
          tone="error"
          icon="flag"
          title={t('logs.delivery.tooWarm')}
          message={t(accepted ? 'logs.delivery.acceptedWarm' : 'logs.delivery.rejectedWarm')}
        />
      )}
      <ChoiceField
        label={t('logs.delivery.decision')}
        options={[
          { value: true, label: t('records.values.accepted') },
          { value: false, label: t('records.values.rejected') },
        ]}
        {...form.getFieldProps('accepted')}
        value={accepted}
      />
    </>
  );
}

export const deliveryEditor = {
  getInitialValues(record, { language }) {
    const details = record?.details ?? {};
    return {
      supplier: details.supplier ?? '',
      items: details.items ?? '',
      storageType: details.storageType ?? 'chilled',
      temperature: getTemperatureText(details.valueC, language),
      accepted: details.accepted ?? null,
    };
  },
  getErrors: ({ supplier, items, storageType, temperature }) => ({
    supplier: getTextError(supplier, { maxLength: TEXT_LIMITS.name }),
    items: getNoteError(items),
    temperature: storageType === 'ambient' ? null : getTemperatureError(temperature),
  }),
  getChanges(values, { record }) {
    const { supplier, items, storageType } = values;
    const { valueC, isTooWarm, accepted } = getVerdict(values);
    return {
      details: { ...record?.details, supplier, items, storageType, valueC, accepted },
      flagged: isTooWarm,
    };
  },
  Fields: DeliveryFields,
};
