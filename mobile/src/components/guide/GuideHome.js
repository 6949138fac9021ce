import { ScrollView, StyleSheet } from 'react-native';
import { GAP, GUTTER } from '../../constants/theme.js';
import { useCore } from '../../context/CoreContext.js';
import { useGuideGroups } from '../../hooks/useGuide.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import Suggestions from './Suggestions.js';
import TileGroup from './TileGroup.js';

/** The Guide's content while there is no search query. */
export default function GuideHome() {
  const { sync } = useCore();
  const refreshControl = useRefreshControl(sync);
  const groups = useGuideGroups();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <Suggestions />
      {groups.map((group) => (
        <TileGroup key={group.id} group={group} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 24 },
});
