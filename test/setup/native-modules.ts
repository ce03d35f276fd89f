import '@shopify/flash-list/jestSetup';
import 'react-native-css-interop/dist/runtime/components';
import 'react-native-gesture-handler/jestSetup';
import './property-seed';

import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

injectData(JSON.parse(process.env.COMPILED_STYLES));
