import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../constants/theme.js';
import { useFeedback } from '../context/FeedbackContext.js';
import Backdrop from './Backdrop.js';
import ScreenHeader from './ScreenHeader.js';
import ScrollPane from './ScrollPane.js';

// Without a footer, a toast still clears a FloatingButton.
const MIN_TOAST_CLEARANCE = 76;

/**
 * The frame of every screen: gradient, header, scrolling content, and a `footer` that stays above the keyboard.
 * `home` marks the first screen of a tab. With `scroll={false}` the children fill it edge to edge, as a List does.
 */
export default function Screen({ footer, onRefresh, scroll = true, children, ...header }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const { setToastOffset } = useFeedback();
  const bottomInset = tabBarHeight ?? insets.bottom;

  const toastOffset = bottomInset + Math.max(footer ? footerHeight : 0, MIN_TOAST_CLEARANCE);
  useFocusEffect(useCallback(() => setToastOffset(toastOffset), [setToastOffset, toastOffset]));

  const safeArea = { paddingTop: insets.top, paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 };
  const footerView = footer && (
    <View style={styles.footer} onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      {footer}
    </View>
  );

  return (
    <Backdrop style={safeArea}>
      <ScreenHeader {...header} />
      {scroll ? (
        <>
          <ScrollPane bottomOffset={footerHeight + 48} onRefresh={onRefresh}>
            {children}
          </ScrollPane>
          {footerView && <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
