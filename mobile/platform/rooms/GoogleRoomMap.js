import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { PALETTES } from '../../src/constants/palettes.js';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './mapStyles.js';

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toRegion = ({ centre, spanDegrees }) => ({
  ...toCoordinate(centre),
  latitudeDelta: spanDegrees,
  longitudeDelta: spanDegrees,
});

/** Markers are the SDK's plain pins: a few dozen markers with custom views drop the frame rate on Android. */
export function GoogleRoomMap({ camera, pins, userPosition, onPinPress, onPress, onCentreChange, onLoad }) {
  const { dark } = useTheme();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toRegion(camera));
  }, [camera, isReady]);

  const handlePress = ({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate));

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera)}
      // The SDK's own dark scheme follows the system and not the app's theme.
      userInterfaceStyle="light"
      customMapStyle={dark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad?.()}
      onPress={handlePress}
      // A tap on a place's label, such as a mall's, does not fire onPress.
      onPoiClick={handlePress}
      onRegionChangeComplete={(region) => onCentreChange?.(toPosition(region))}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toCoordinate(pin)}
          title={pin.label}
          // Android uses only the colour's hue, and the dark palette's amber and primary have nearly the same one.
          pinColor={PALETTES.light[pin.tone]}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
