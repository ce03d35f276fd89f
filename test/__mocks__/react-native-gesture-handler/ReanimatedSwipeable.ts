// Loads the source file that Metro bundles for a phone. Jest would resolve the CommonJS build,
// whose gesture callbacks the worklets Babel plugin does not recognize.
module.exports = jest.requireActual(
  'react-native-gesture-handler/src/components/ReanimatedSwipeable',
);
