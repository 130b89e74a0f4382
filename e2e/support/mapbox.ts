import { MapView, ShapeSource } from '@rnmapbox/maps';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

/** A map renders its layers only after its first layout event. */
export async function layOutMap() {
  const map = await waitFor(() => screen.UNSAFE_getByType(MapView));
  fireEvent(map.findByType(View), 'layout', {
    nativeEvent: { layout: { width: 358, height: 260 } },
  });
  return map;
}

export function getMapSource(id: string) {
  const source = screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === id);
  if (!source) throw new Error(`The map has no source with id "${id}".`);
  return source;
}
