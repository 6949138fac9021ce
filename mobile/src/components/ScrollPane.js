import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { GAP, GUTTER } from '../constants/theme.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';

/** A scrolling column of cards. Screen has one of its own, unless it is given `scroll={false}`. */
export default function ScrollPane({ onRefresh, ...props }) {
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 24 },
});
