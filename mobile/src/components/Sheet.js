import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, MAX_FONT_SCALE, RADIUS } from '../constants/theme.js';
import { useLocale } from '../hooks/useLocale.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';

/** A bottom sheet as tall as its content. It is open for as long as it is rendered. */
export default function Sheet({ title, onDismiss, children }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <GestureHandlerRootView style={styles.fill}>
          <View style={styles.fill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
          {/* By default the sheet is one element to VoiceOver, and its handle and background speak English. */}
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            onClose={onDismiss}
            topInset={insets.top + 24}
            style={[styles.sheet, { backgroundColor: colors.card }]}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
                <View style={styles.header}>
                  <AppText
                    variant="subheading"
                    level={2}
                    maxFontSizeMultiplier={MAX_FONT_SCALE.control}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 8 },
  title: { flex: 1, paddingVertical: 4 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -12, marginBottom: -4 },
});
