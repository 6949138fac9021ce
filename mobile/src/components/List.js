import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER } from '../constants/theme.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import FloatingButton from './FloatingButton.js';

const Separator = () => <View style={styles.separator} />;
const getItemId = ({ id }) => id;
// By default FlashList holds on to the row in view, which would leave new first rows hidden above it.
const FROM_THE_TOP = { disabled: true };

/**
 * Decides when the FlashList in `children` gets new props. An urgent update passes at once, except on a hidden screen,
 * where it is deferred. FlashList mutates its layout while rendering and can crash if React discards that render, so a
 * deferred update or a transition passes only after its commit, in a synchronous render.
 */
function ListUpdateGate({ children }) {
  const deferredChildren = useDeferredValue(children);
  const latestChildren = useIsFocused() ? children : deferredChildren;
  const [committedChildren, setCommittedChildren] = useState(children);
  useLayoutEffect(() => setCommittedChildren(latestChildren), [latestChildren]);

  const isUrgentUpdate = latestChildren !== deferredChildren;
  return isUrgentUpdate ? latestChildren : committedChildren;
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
      <ListUpdateGate>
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
      </ListUpdateGate>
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
