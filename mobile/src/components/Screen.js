import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER } from '../constants/theme.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import Backdrop from './Backdrop.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * The frame of every screen: gradient, header, scrolling content, and a `footer` that stays above the keyboard.
 * `home` marks the first screen of a tab. With `scroll={false}` the children fill it edge to edge, as a List does.
 */
export default function Screen({ footer, onRefresh, scroll = true, children, ...header }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const safeArea = { paddingTop: insets.top, paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 };
  const foot = footer && (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      {footer}
    </View>
  );

  return (
    <Backdrop style={safeArea}>
      <ScreenHeader {...header} />
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + 48}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          {foot && <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>{foot}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 24 },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
