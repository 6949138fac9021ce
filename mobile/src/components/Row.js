import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import RowIcon from './RowIcon.js';
import Touchable from './Touchable.js';

/** A line of a card that leads somewhere. `trailing` replaces the chevron. */
export default function Row({ icon, tone, title, subtitle, trailing, style, ...props }) {
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} style={[styles.row, style]} {...props}>
      {icon && <RowIcon name={icon} tone={tone} />}
      <View style={styles.content}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (
        <View style={styles.chevron}>
          <Icon name="chevron-right" tone="muted" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  content: { flex: 1 },
  // The glyph has 8 points of its own padding at each side.
  chevron: { marginHorizontal: -6 },
});
