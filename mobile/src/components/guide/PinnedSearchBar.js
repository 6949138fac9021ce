import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/theme.js';
import SearchBar from '../SearchBar.js';

/** A SearchBar that stays above the scrolling content of a `<Screen scroll={false}>`. */
export default function PinnedSearchBar(props) {
  return (
    <View style={styles.container}>
      <SearchBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});
