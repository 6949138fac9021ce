import Card from '@botam/mobile/src/components/Card.js';
import IconButton from '@botam/mobile/src/components/IconButton.js';
import Row from '@botam/mobile/src/components/Row.js';
import { useLocale } from '@botam/mobile/src/hooks/useLocale.js';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

/** Shows the newest notification over the app, as a phone's banner would. */
export default function NotificationBanner({ push }) {
  const { t } = useLocale();
  const newest = useStore(push.tray, ({ showing }) => showing.at(-1));

  useEffect(() => {
    const timer = setInterval(push.deliverDue, 500);
    return () => clearInterval(timer);
  }, [push]);
  if (!newest) return null;

  return (
    <Card rows role="alert" testID="notification" style={styles.banner}>
      <Row
        icon="bell"
        tone="rose"
        title={newest.title}
        subtitle={newest.body}
        trailing={false}
        style={styles.words}
        onPress={() => push.tap(newest)}
      />
      <IconButton icon="close" label={t('common.close')} onPress={() => push.dismiss(newest.id)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  words: { flex: 1 },
});
