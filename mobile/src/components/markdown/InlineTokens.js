import { StyleSheet, Text } from 'react-native';
import { FONT } from '../../constants/theme.js';
import InlineLink from './InlineLink.js';

/** Renders marked's inline `tokens` inside a Text. A link that is not https is rendered as its text. */
export default function InlineTokens({ tokens }) {
  return tokens.map((token, index) => {
    if (token.type === 'br') return '\n';
    if (!token.tokens) return token.text.replace(/\s*\n\s*/g, ' ');

    const children = <InlineTokens tokens={token.tokens} />;
    if (token.type === 'link' && token.href.startsWith('https://')) {
      return (
        <InlineLink key={index} url={token.href}>
          {children}
        </InlineLink>
      );
    }
    return (
      <Text key={index} style={token.type === 'strong' && styles.strong}>
        {children}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  strong: { fontFamily: FONT.bold },
});
