import '@shopify/flash-list/jestSetup';
import 'react-native-css-interop/dist/runtime/components';
import 'react-native-gesture-handler/jestSetup';
import './property-seed';

import { ScrollView } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet'));

// The ScrollView mock has no native tag, and Reanimated's useScrollOffset warns without one.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

injectData(JSON.parse(process.env.COMPILED_STYLES));
