jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  geocodeAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

// The map is a view that remembers the last region it was sent to, and a marker is a button.
jest.mock("react-native-maps", () => {
  const { useImperativeHandle, useState } = jest.requireActual("react");
  const { Pressable, View } = jest.requireActual("react-native");

  function MapView({ ref, ...props }) {
    const [region, setRegion] = useState(props.initialRegion);
    useImperativeHandle(ref, () => ({
      animateCamera: ({ center }) => setRegion({ ...region, ...center }),
      animateToRegion(nextRegion) {
        setRegion(nextRegion);
        props.onRegionChangeComplete(nextRegion);
      },
    }));
    return <View testID="map" {...props} region={region} />;
  }

  return {
    __esModule: true,
    default: MapView,
    Circle: (props) => <View testID="circle" {...props} />,
    Marker: (props) => <Pressable role="button" testID="marker" {...props} />,
  };
});

beforeEach(() => {
  const Location = jest.requireMock("expo-location");
  Location.geocodeAsync.mockResolvedValue([]);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45.7578, longitude: 4.832 } });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined", granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted", granted: true });
});
