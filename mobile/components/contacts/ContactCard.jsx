import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { LabeledValue } from '@/components/common/LabeledValue';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useFormatters } from '@/hooks/useFormatters';

/** Shows every filled field of a supplier or contact. `actions` are buttons beside its name. */
export function ContactCard({ contact, actions }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const valuesByLabelKey = {
    [`description.${contact.type}`]: contact.description,
    contactName: contact.contactName,
    phone: contact.phone,
    email: contact.email,
    address: contact.address,
    deliveryWeekdays: contact.deliveryWeekdays?.map((weekday) => formatWeekday(weekday)).join(', '),
  };

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <AppText variant="title" style={styles.name}>
          {contact.name}
        </AppText>
        {actions}
      </View>
      {Object.entries(valuesByLabelKey)
        .filter(([, value]) => value)
        .map(([key, value]) => (
          <LabeledValue key={key} label={t(`contacts.fields.${key}`)} value={value} />
        ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
