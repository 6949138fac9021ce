import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Renders the attribution that the ODbL requires when any of `rooms` came from OpenStreetMap. */
export default function OsmCredit({ rooms }) {
  const { t } = useLocale();
  const openLink = useOpenLink();
  if (!rooms.some(({ source }) => source === 'osm')) return null;

  return (
    <Touchable role="link" label={t('nearby.osmCredit')} onPress={() => openLink(COPYRIGHT_URL)} style={styles.link}>
      <AppText variant="caption" tone="muted" centered>
        {t('nearby.osmCredit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
});
