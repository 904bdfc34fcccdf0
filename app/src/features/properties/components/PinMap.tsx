import type { Pin } from '@housing/domain';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { radius } from '@/theme';

export interface PinMapProps {
  pin: Pin;
  label: string;
  /** Given, the pin can be dragged, or put down with a tap. */
  onMove?: (pin: Pin) => void;
}

/** Android crashes when a map mounts without a Google key. */
export const hasMap: boolean =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true;

export function PinMap({ pin, label, onMove }: PinMapProps): ReactElement | null {
  if (!hasMap) return null;
  const coordinate = { latitude: pin.lat, longitude: pin.lon };
  const isMovable = Boolean(onMove);
  const span = isMovable ? 0.2 : 0.02;
  const move = ({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void => {
    const { latitude, longitude } = nativeEvent.coordinate;
    onMove?.({ lat: Number(latitude.toFixed(6)), lon: Number(longitude.toFixed(6)) });
  };
  return (
    <View style={styles.frame}>
      <MapView
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={{ ...coordinate, latitudeDelta: span, longitudeDelta: span }}
        scrollEnabled={isMovable}
        toolbarEnabled={false}
        onPress={move}
      >
        <Marker coordinate={coordinate} draggable={isMovable} onDragEnd={move} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radius.card, overflow: 'hidden' },
});
