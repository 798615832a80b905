import type { LatLng } from '@keelway/domain/geo';
import type { LatLng as NativeLatLng } from 'react-native-maps';

export function toNativeLatLng({ lat, lon }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lon };
}

export function fromNativeLatLng({ latitude, longitude }: NativeLatLng): LatLng {
  return { lat: latitude, lon: longitude };
}
