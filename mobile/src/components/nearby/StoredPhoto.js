import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../constants/theme.js';
import { useServices } from '../../context/CoreContext.js';

/** A thumbnail of a photo in the photo store, which is not uploaded yet. */
export default function StoredPhoto({ photoKey, label }) {
  const { colors } = useTheme();
  const { photoStore } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['storedPhoto', photoKey],
    queryFn: () => photoStore.getPhotoUri(photoKey),
    gcTime: 0,
  });

  return (
    <Image
      accessible
      source={uri}
      accessibilityLabel={label}
      cachePolicy="none"
      style={[styles.photo, { backgroundColor: colors.mutedTint }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 100, height: 100, borderRadius: RADIUS.control },
});
