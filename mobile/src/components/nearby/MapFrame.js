import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GUTTER, RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';

// The map SDK has no error event: without a connection or a valid key it never reports that its tiles have loaded.
const TILE_TIMEOUT_MS = 10_000;

/** Renders the `RoomMap` service with `notes` over it, and also `failureNote` while its tiles are overdue. */
export default function MapFrame({ notes, failureNote, style, ...mapProps }) {
  const { colors } = useTheme();
  const { RoomMap } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.frame, { backgroundColor: colors.card }, style]}>
      <RoomMap {...mapProps} onLoad={() => setIsLoaded(true)} />
      <View style={styles.notes}>
        {hasTimedOut && !isLoaded && failureNote}
        {notes}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  notes: { position: 'absolute', top: 12, left: GUTTER, right: GUTTER, gap: 8 },
});
