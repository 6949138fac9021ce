import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

const PAGES = { Terms: 'profile.terms', Privacy: 'profile.privacy' };

export default function Consent() {
  const { t } = useLocale();
  const { navigate } = useNavigation();

  return (
    <View>
      <AppText variant="caption" tone="muted">
        {t('signIn.consent')}
      </AppText>
      {Object.entries(PAGES).map(([screen, title]) => (
        <Touchable key={screen} label={t(title)} style={styles.link} onPress={() => navigate(screen)}>
          <AppText variant="label" tone="primary" style={styles.underlined}>
            {t(title)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', alignSelf: 'flex-start' },
  underlined: { textDecorationLine: 'underline' },
});
