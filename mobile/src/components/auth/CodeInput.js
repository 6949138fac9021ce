import { CODE_LENGTH } from '@botam/domain';
import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from 'react-native-paper';
import { RADIUS, TYPE } from '../../constants/theme.js';

export default function CodeInput({ onFilled }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.primary}
      hideStick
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
  );
}
