// The library's JavaScript runs as it is; only its native side is replaced.
// Import this module before react-native-maps.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps/src/decorateMapComponent', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual('react-native-maps/src/decorateMapComponent');
});
