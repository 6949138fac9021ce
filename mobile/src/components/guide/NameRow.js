import { StyleSheet, View } from 'react-native';
import { useGuideLink } from '../../hooks/useGuideLink.js';
import Row from '../Row.js';
import FavouriteButton from './FavouriteButton.js';

export default function NameRow({ item }) {
  const link = useGuideLink({ type: 'name', item });

  return (
    <View style={styles.row}>
      <Row {...link} trailing={false} style={styles.link} />
      <FavouriteButton item={item} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  link: { flex: 1 },
});
