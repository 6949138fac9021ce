import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../constants/theme.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import FloatingButton from './FloatingButton.js';

const Separator = () => <View style={styles.separator} />;
const getItemId = ({ id }) => id;
// By default FlashList holds on to the row in view, which would leave new first rows hidden above it.
const FROM_THE_TOP = { disabled: true };

/** On a hidden screen, `children` update in a deferred render, so that they do not delay the visible screen. */
function DeferredWhileHidden({ children }) {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}

/**
 * A long list of cards, for a `<Screen scroll={false}>`. Rows are recycled, so they must keep no state of their own.
 * A hidden screen briefly keeps its previous `data`, so `renderItem` must accept an outdated item.
 * `action` holds the props of a Button that floats over its corner.
 */
export default function List({ data, header, empty, action, onRefresh, ...props }) {
  // The empty View adds a gap under `header` only when `header` renders something.
  const headerView = (
    <View style={styles.header}>
      {header}
      <View />
    </View>
  );

  return (
    <View style={styles.list}>
      <DeferredWhileHidden>
        <FlashList
          data={data}
          keyExtractor={getItemId}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FROM_THE_TOP}
          refreshControl={useRefreshControl(onRefresh)}
          ListHeaderComponent={headerView}
          ListEmptyComponent={empty}
          ItemSeparatorComponent={Separator}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: action ? 96 : 24 }}
          {...props}
        />
      </DeferredWhileHidden>
      {action && <FloatingButton style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: GAP },
  separator: { height: GAP },
  action: { position: 'absolute', right: GUTTER, bottom: GUTTER, maxWidth: '90%' },
});
