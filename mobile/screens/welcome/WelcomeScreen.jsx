import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import logoImage from '@/assets/images/logo.png';
import { ActionButton } from '@/components/buttons/ActionButton';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { LanguageTabs } from '@/components/inputs/LanguageTabs';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/sizes';
import { useAppServices } from '@/hooks/store/useServices';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeviceLanguage } from '@/hooks/useLanguageSetting';

const BENEFITS = [
  { key: 'checks', icon: 'thermometer-check', tone: 'primary' },
  { key: 'offline', icon: 'wifi-off', tone: 'warning' },
  { key: 'inspection', icon: 'clipboard-check-outline', tone: 'success' },
];

function BenefitList() {
  const { t } = useTranslation();
  return (
    <SurfaceCard style={styles.benefits}>
      {BENEFITS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.benefit}>
          <IconTile icon={icon} tone={tone} />
          <AppText variant="control" style={styles.benefitText}>
            {t(`account.welcome.benefits.${key}`)}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const [language, setLanguage] = useDeviceLanguage();
  const [changeLanguage] = useAsyncAction(setLanguage);
  const { sessionStore } = useAppServices();
  const isSessionRevoked = useStore(sessionStore, (state) => state.isSessionRevoked);

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <View style={styles.actions}>
          <ActionButton
            variant={isSessionRevoked ? 'outlined' : 'filled'}
            label={t('account.register.title')}
            onPress={() => navigation.navigate('Register')}
          />
          <ActionButton
            variant={isSessionRevoked ? 'filled' : 'outlined'}
            label={t('account.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      }
    >
      <View style={styles.languages}>
        <LanguageTabs value={language} onChange={changeLanguage} />
      </View>
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Image aria-hidden source={logoImage} style={styles.logo} />
          <AppText role="heading" variant="brand">
            {t('account.welcome.appName')}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('account.welcome.tagline')}
          </AppText>
        </View>
        {isSessionRevoked ? (
          <Notice
            tone="warning"
            icon="account-alert-outline"
            title={t('account.welcome.revokedTitle')}
            message={t('account.welcome.revokedMessage')}
          />
        ) : (
          <BenefitList />
        )}
      </View>
    </Screen>
  );
}

const COLUMN_WIDTH = 420;

const styles = StyleSheet.create({
  content: { maxWidth: COLUMN_WIDTH + 2 * SPACING.lg },
  actions: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', gap: SPACING.sm },
  languages: { minWidth: 180, alignSelf: 'flex-end' },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  brand: { alignItems: 'center', gap: SPACING.xs },
  logo: { width: 88, height: 88, marginBottom: SPACING.xs },
  benefits: { gap: SPACING.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
