import 'react-native-gesture-handler/jestSetup';
import './failOnConsoleWarnings';
import './setupDatePickers';

import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Nothing has a size under Jest, and FlashList renders only the rows that fit its own.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});

// Views have no native handle under Jest, and sheets and Reanimated warn about that.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  findNodeHandle: () => 1,
}));

// The preset's placeholder version makes @react-navigation/stack load a deprecated module.
Object.assign(Platform.constants.reactNativeVersion, ReactNativeVersion);

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so their renders cannot all be inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
