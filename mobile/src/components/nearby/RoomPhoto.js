import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getPhotoUrl } from '../../api/rooms.js';
import { RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';
import { useAccount, useOnline } from '../../hooks/useAccount.js';
import Icon from '../Icon.js';

/** An uploaded photo. That of an unpublished `room` is requested with the session token and never cached on disk. */
export default function RoomPhoto({ room, photoId, size, label, style }) {
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const account = useAccount();
  const isOnline = useOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const isPrivate = room.status === 'pending' || room.status === 'rejected';
  const token = isPrivate ? account.getToken() : null;

  const source = useMemo(() => {
    const uri = getPhotoUrl(apiUrl, photoId, size);
    return token ? { uri, headers: { Authorization: `Bearer ${token}` } } : { uri };
  }, [apiUrl, photoId, size, token]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.mutedTint }, style]}>
      <Icon name="image-outline" tone="muted" size={32} />
      <Image
        // expo-image does not retry, so a failed image is remounted when the connection returns.
        key={hasFailed && isOnline ? 'retry' : 'initial'}
        source={source}
        accessibilityLabel={label}
        contentFit={size === 'full' ? 'contain' : 'cover'}
        cachePolicy={isPrivate ? 'none' : 'memory-disk'}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
});
