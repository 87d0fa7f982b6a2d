import { getNextUnreadMethod } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ProgressMeter } from '@/components/common/ProgressMeter';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { SPACING } from '@/constants/sizes';
import { useRecordSet } from '@/hooks/store/useRecords';
import { useActiveStaff } from '@/hooks/store/useStaff';

export function ReadProgressCard({ readCount, relevantCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextMethod = getNextUnreadMethod(useRecordSet(), useActiveStaff().id);
  const label = t('safeMethods.progress', { readCount, relevantCount });

  return (
    <SurfaceCard>
      <AppText variant="subtitle">{label}</AppText>
      <ProgressMeter value={readCount} total={relevantCount} label={label} />
      {nextMethod ? (
        <ActionButton
          label={t(readCount > 0 ? 'safeMethods.readNext' : 'safeMethods.startReading')}
          onPress={() => navigation.navigate('SafeMethod', { methodId: nextMethod.id })}
          style={styles.button}
        />
      ) : (
        <AppText color="secondaryText">{t('safeMethods.upToDate')}</AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
