import { patchProfile } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import CamelCalf from '../../components/art/CamelCalf.js';
import Ornament from '../../components/art/Ornament.js';
import Button from '../../components/Button.js';
import ChoiceCards from '../../components/ChoiceCards.js';
import StepScreen from '../../components/StepScreen.js';
import { LANGUAGE_OPTIONS } from '../../constants/languages.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useLeaveSignIn } from '../../hooks/useLeaveSignIn.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useChange } from '../../hooks/useRecords.js';

export default function LanguageScreen({ navigation }) {
  const { t, language } = useLocale();
  const { isGuest } = useAccount();
  const change = useChange();
  const skipSignIn = useLeaveSignIn();

  return (
    <StepScreen
      step={1}
      footer={
        <View style={styles.footer}>
          <ChoiceCards
            label={t('onboarding.language')}
            options={LANGUAGE_OPTIONS}
            value={language}
            onChange={(chosen) => change(patchProfile({ language: chosen }))}
          />
          <Button label={t('common.next')} onPress={isGuest ? () => navigation.navigate('SignIn') : skipSignIn} />
        </View>
      }
    >
      <View style={styles.welcome}>
        <CamelCalf width={200} />
        <AppText variant="title" level={1}>
          {t('appName')}
        </AppText>
        <Ornament />
        <AppText tone="muted" centered>
          {t('onboarding.tagline')}
        </AppText>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 16 },
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
