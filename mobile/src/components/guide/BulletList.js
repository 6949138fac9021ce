import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';
import ListItem from '../markdown/ListItem.js';

/** A bulleted list of plain `texts`. */
export default function BulletList({ texts }) {
  return (
    <View style={styles.list}>
      {texts.map((text, index) => (
        <ListItem key={index}>
          <AppText>{text}</AppText>
        </ListItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
