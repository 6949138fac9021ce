import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `text` is not empty, Android's Back button clears it instead of leaving the screen. */
export function useBackToClear(text, setText) {
  const hasText = text !== '';

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasText) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setText('');
        return true;
      });
      return () => subscription.remove();
    }, [hasText, setText]),
  );
}
