import { ROOM_STATUS_STYLES } from '../../constants/rooms.js';
import { MAX_FONT_SCALE } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';

export default function StatusButtons({ onReport }) {
  const { t } = useLocale();

  return (
    <>
      <AppText variant="caption" tone="muted" centered maxFontSizeMultiplier={MAX_FONT_SCALE.header}>
        {t('room.reportPrompt')}
      </AppText>
      <ButtonRow>
        {['free', 'occupied'].map((value) => (
          <Button
            key={value}
            {...ROOM_STATUS_STYLES[value]}
            label={t(`room.statuses.${value}`)}
            spokenLabel={t(`room.reportStatus.${value}`)}
            onPress={() => onReport(value)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
