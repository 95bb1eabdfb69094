import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { useAppTheme } from '../../../core/theme/appTheme';
import type { Coordinates } from '../../deviceServices';
import type { SiteMapProps } from '../../nativeViews';

// About 330 m from north to south.
const SPAN_DEGREES = 0.003;

export function SiteMap({ coordinates, onMovePin }: SiteMapProps): ReactElement {
  const { dark, palette } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { latitude, longitude } = coordinates;
  const isMovable = onMovePin !== undefined;

  useEffect(() => {
    // Moving the camera keeps the user's zoom level, which the `region` prop would reset.
    if (isMapReady) mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [isMapReady, latitude, longitude]);

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: Coordinates } }): void {
    onMovePin?.(nativeEvent.coordinate);
  }

  return (
    // A fixed map ignores touches, so that a drag across it scrolls the screen.
    <View style={StyleSheet.absoluteFill} pointerEvents={isMovable ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={{
          latitude,
          longitude,
          latitudeDelta: SPAN_DEGREES,
          longitudeDelta: SPAN_DEGREES,
        }}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={movePin}
      >
        <Marker
          accessibilityLabel="Site pin"
          coordinate={coordinates}
          pinColor={palette.primary}
          draggable={isMovable}
          onDragEnd={movePin}
        />
      </MapView>
    </View>
  );
}
