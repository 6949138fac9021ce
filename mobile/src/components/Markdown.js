import { lexer } from 'marked';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONT } from '../constants/theme.js';
import { useOpenLink } from '../hooks/useOpenLink.js';
import AppText from './AppText.js';

function Inline({ tokens }) {
  const openLink = useOpenLink();

  return tokens.map(({ type, tokens: inner, text = '', href }, position) => {
    if (type === 'br') return '\n';
    if (!inner) return text.replace(/\s*\n\s*/g, ' ');
    if (type === 'link' && href.startsWith('https://')) {
      return (
        <AppText key={position} role="link" tone="primary" style={styles.link} onPress={() => openLink(href)}>
          <Inline tokens={inner} />
        </AppText>
      );
    }
    return (
      <Text key={position} style={type === 'strong' && styles.strong}>
        <Inline tokens={inner} />
      </Text>
    );
  });
}

function Block({ token }) {
  if (token.type === 'list') {
    return token.items.map((item, position) => (
      <View key={position} style={styles.item}>
        <AppText variant="strong" tone="rose" aria-hidden={!token.ordered}>
          {token.ordered ? `${token.start + position}.` : '•'}
        </AppText>
        <Blocks tokens={item.tokens} style={styles.itemBody} />
      </View>
    ));
  }
  if (!token.text) return null;

  const heading = token.type === 'heading' && { variant: 'subheading', level: 2, style: styles.heading };
  return <AppText {...heading}>{token.tokens ? <Inline tokens={token.tokens} /> : token.text}</AppText>;
}

function Blocks({ tokens, style }) {
  return (
    <View style={[styles.blocks, style]}>
      {tokens.map((token, position) => (
        <Block key={position} token={token} />
      ))}
    </View>
  );
}

/** Headings, paragraphs, lists, bold and https links. Anything else, raw HTML included, shows as plain text. */
export default function Markdown({ text }) {
  return <Blocks tokens={useMemo(() => lexer(text, { gfm: false }), [text])} />;
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  heading: { marginTop: 8 },
  strong: { fontFamily: FONT.bold },
  link: { textDecorationLine: 'underline' },
  item: { flexDirection: 'row', gap: 8 },
  itemBody: { flex: 1 },
});
