import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconBadge from './IconBadge.js';
import Touchable from './Touchable.js';

/** A line of a card that leads somewhere. `trailing` takes the place of the chevron. */
export default function Row({ icon, tone, title, subtitle, trailing, style, ...props }) {
  return (
    <Touchable label={subtitle ? `${title}, ${subtitle}` : title} style={[styles.row, style]} {...props}>
      {icon && <IconBadge name={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ?? <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  words: { flex: 1 },
});
