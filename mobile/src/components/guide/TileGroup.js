import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

// The narrowest window, in points divided by the font scale, that fits three labels side by side.
const MIN_GRID_WIDTH = 310;

/** A titled card of tiles, up to three to a row. With large text each tile takes a whole row. */
export default function TileGroup({ group: { id, tone, sections } }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isGrid = width / fontScale >= MIN_GRID_WIDTH;

  return (
    <Card title={t(`guide.groups.${id}`)}>
      <View style={styles.tiles}>
        {sections.map((section) => (
          <View key={section.id} style={[styles.cell, isGrid && styles.gridCell]}>
            <Touchable
              label={t(`guide.sections.${section.id}`)}
              onPress={() => navigate(section.screen)}
              style={[styles.tile, isGrid ? styles.square : styles.wide, { backgroundColor: colors[`${tone}Tint`] }]}
            >
              <Icon name={section.icon} tone={tone} size={32} />
              <AppText variant="label" tone={tone} centered={isGrid} style={styles.label}>
                {t(`guide.sections.${section.id}`)}
              </AppText>
            </Touchable>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '100%', padding: 4 },
  gridCell: { width: '33%', flexGrow: 1 },
  tile: { flexGrow: 1, alignItems: 'center', borderRadius: RADIUS.control },
  square: { minHeight: 96, gap: 8, paddingTop: 20, paddingBottom: 12 },
  wide: { flexDirection: 'row', gap: 12, padding: 12 },
  label: { flexShrink: 1 },
});
