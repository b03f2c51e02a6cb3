import { Pressable, View } from 'react-native';

/** Has the test id `map`, which carries its props: `fireEvent(map, 'regionChange', bounds)` pans. */
export function FakeMapView(props) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, label }) => (
        <Pressable
          key={id}
          testID={`map-marker-${label}`}
          onPress={() => props.onMarkerPress(id)}
        />
      ))}
    </View>
  );
}
