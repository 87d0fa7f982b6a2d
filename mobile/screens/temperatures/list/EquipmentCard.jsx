import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { StatusBadge } from '@/components/common/StatusBadge';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { EQUIPMENT_ICONS } from '@/constants/icons';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/sizes';
import { usePlan } from '@/hooks/store/usePlan';
import { useColors } from '@/hooks/useColors';
import { getStaffName, joinParts, listRecordMarkers } from '@/i18n/records';
import { listEquipmentBadges } from '@/screens/temperatures/list/equipmentBadges';

/** One result of `getEquipmentStatuses`. The card opens its detail, and its plus adds a reading. */
export function EquipmentCard({ equipmentStatus, openFlag }) {
  const colors = useColors();
  const navigation = useNavigation();
  const { features } = usePlan();
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const { equipment, lastReading, lastSkippedCheck, isNotInUse } = equipmentStatus;
  const name = formatters.formatText(equipment, 'name');
  const params = { equipmentId: equipment.id };
  const lastRecord = isNotInUse ? lastSkippedCheck : lastReading;

  const notInUseBadge = isNotInUse && {
    label: joinParts(t('temperatures.notInUse'), t(`common.skipReasons.${lastRecord.reason}`)),
  };
  const badges = [
    ...listEquipmentBadges(equipmentStatus, openFlag, context),
    notInUseBadge,
    ...(lastRecord ? listRecordMarkers(lastRecord, context) : []),
  ].filter(Boolean);
  const caption = lastRecord
    ? joinParts(
        formatters.formatTimestamp(lastRecord.meta.timestamp),
        getStaffName(lastRecord.staffId, context),
      )
    : t('temperatures.list.noReading');

  return (
    <SurfaceCard style={styles.card}>
      <Touchable onPress={() => navigation.navigate('EquipmentDetail', params)} style={styles.body}>
        <View style={styles.heading}>
          <IconTile icon={EQUIPMENT_ICONS[equipment.kind]} tone={openFlag ? 'error' : 'primary'} />
          <View style={styles.text}>
            <AppText variant="subtitle">{name}</AppText>
            <View style={styles.lastReading}>
              <AppText variant="caption" color="secondaryText" style={styles.text}>
                {caption}
              </AppText>
              {lastReading && !isNotInUse && (
                <AppText variant="title" color={lastReading.inRange ? 'text' : 'error'}>
                  {formatters.formatTemperature(lastReading.valueC)}
                </AppText>
              )}
            </View>
          </View>
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <StatusBadge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </Touchable>
      {features.canWrite && (
        <Touchable
          aria-label={t('temperatures.addReadingFor', { name })}
          onPress={() => navigation.navigate('TemperaturePass', params)}
          style={[styles.addButton, { borderColor: colors.border }]}
        >
          <Icon name="thermometer-plus" color="primary" />
        </Touchable>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  body: { flex: 1, gap: SPACING.sm, padding: SPACING.sm + 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  text: { flex: 1 },
  lastReading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  addButton: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
  },
});
