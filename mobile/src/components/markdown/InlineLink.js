import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useOpenLink } from '../../hooks/useOpenLink.js';

/** A link that inherits the font of the enclosing Text. */
export default function InlineLink({ url, children }) {
  const { colors } = useTheme();
  const openLink = useOpenLink();

  return (
    <Text role="link" style={[styles.link, { color: colors.primary }]} onPress={() => openLink(url)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
