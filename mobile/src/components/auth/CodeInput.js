import { CODE_LENGTH } from '@botam/domain';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from 'react-native-paper';
import { RADIUS, TYPE } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';

/** OtpInput renders six unlabelled buttons and a transparent input, so screen readers get one wrapper instead. */
export default function CodeInput({ onFilled }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');

  return (
    <View
      accessible
      role="group"
      aria-label={t('signIn.codeLabel')}
      accessibilityValue={{ text: [...code].join(' ') }}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => inputRef.current.focus()}
    >
      <View importantForAccessibility="no-hide-descendants">
        <OtpInput
          ref={inputRef}
          numberOfDigits={CODE_LENGTH}
          focusColor={colors.primary}
          hideStick
          onTextChange={setCode}
          onFilled={onFilled}
          textInputProps={{ 'aria-label': t('signIn.codeLabel') }}
          textProps={{ maxFontSizeMultiplier: 1.5 }}
          theme={{
            containerStyle: { gap: 8 },
            pinCodeContainerStyle: {
              flex: 1,
              borderRadius: RADIUS.control,
              borderColor: colors.outline,
              backgroundColor: colors.card,
            },
            focusedPinCodeContainerStyle: { borderWidth: 2 },
            pinCodeTextStyle: { ...TYPE.heading, color: colors.text },
          }}
        />
      </View>
    </View>
  );
}
