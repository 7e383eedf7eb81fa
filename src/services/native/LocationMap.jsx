import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { useThemeName } from '../../theme/index.js';
import { getMapRegion } from './getMapRegion.js';

function MarkerMap({ markers, ...mapProps }) {
  return (
    <MapView
      userInterfaceStyle={useThemeName()}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    >
      {markers.map(({ id, latitude, longitude, title, color }) => (
        <Marker
          key={id}
          coordinate={{ latitude, longitude }}
          title={title}
          pinColor={color}
        />
      ))}
    </MapView>
  );
}

function InteractiveMap({ markers, region, onPick }) {
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { latitude, longitude } = region;
  // Only the centre follows the markers, so a pick keeps the user's zoom.
  useEffect(() => {
    if (isMapReady) {
      mapRef.current.animateCamera({ center: { latitude, longitude } });
    }
  }, [isMapReady, latitude, longitude]);

  return (
    <MarkerMap
      ref={mapRef}
      markers={markers}
      initialRegion={region}
      // On Android a point of interest would otherwise consume the tap.
      poiClickEnabled={false}
      onMapReady={() => setIsMapReady(true)}
      onPress={event => onPick(event.nativeEvent.coordinate)}
    />
  );
}

/** Shows `markers`, or `center` if there are none. Without `onPick` it ignores touches. */
export function LocationMap({ markers, center, onPick, style }) {
  const region = getMapRegion(markers.length > 0 ? markers : [center]);
  return (
    <View style={[styles.frame, !onPick && styles.static, style]}>
      {onPick ? (
        <InteractiveMap markers={markers} region={region} onPick={onPick} />
      ) : (
        <MarkerMap markers={markers} region={region} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
