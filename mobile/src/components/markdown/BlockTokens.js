import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import InlineTokens from './InlineTokens.js';
import ListItem from './ListItem.js';

function BlockToken({ token }) {
  if (token.type === 'list') {
    return token.items.map((item, index) => (
      <ListItem key={index} number={token.ordered ? token.start + index : undefined}>
        <BlockTokens tokens={item.tokens} />
      </ListItem>
    ));
  }
  if (token.type === 'blockquote') return <BlockTokens tokens={token.tokens} style={styles.quote} />;
  if (!token.text) return null;

  const content = token.tokens ? <InlineTokens tokens={token.tokens} /> : token.text;
  if (token.type !== 'heading') return <AppText>{content}</AppText>;
  return (
    <AppText variant="subheading" level={2} style={styles.heading}>
      {content}
    </AppText>
  );
}

/** Renders marked's block `tokens`. */
export default function BlockTokens({ tokens, style }) {
  const startsWithHeading = tokens[0]?.type === 'heading';

  return (
    <View style={[styles.blocks, startsWithHeading && styles.withoutTopMargin, style]}>
      {tokens.map((token, index) => (
        <BlockToken key={index} token={token} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  heading: { marginTop: 12 },
  withoutTopMargin: { marginTop: -12 },
  quote: { paddingLeft: 16 },
});
