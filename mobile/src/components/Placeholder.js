import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import IconBadge from './IconBadge.js';

/** An empty or error state. `action` holds the props of its Button. */
export default function Placeholder({ art: Art, icon, tone, title, text, action, headingLevel = 2 }) {
  return (
    <View style={styles.placeholder}>
      {Art ? <Art /> : <IconBadge name={icon} tone={tone} size={72} />}
      {title && (
        <AppText variant="subheading" level={headingLevel} centered>
          {title}
        </AppText>
      )}
      {text && (
        <AppText tone="muted" centered>
          {text}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: 12, paddingVertical: 24, paddingHorizontal: 8 },
  action: { marginTop: 4, paddingHorizontal: 24, maxWidth: '100%' },
});
