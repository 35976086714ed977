import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

// Completes the library's mock, which the router's test renderer also installs.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
  useFrameCallback: () => ({ setActive: jest.fn() }),
  useHandler: () => ({ context: {}, doDependenciesDiffer: false }),
  makeMutable: (value) => ({
    value,
    modify(modifyValue) {
      this.value = modifyValue?.(this.value) ?? this.value;
    },
  }),
  useAnimatedRef: jest.requireActual('react').useRef,
  LayoutAnimationConfig: ({ children }) => children,
  isSharedValue: () => false,
  isWorkletFunction: () => false,
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out under Jest, so lists get a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
}));

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const mockSecureItems = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: async (key, value) => void mockSecureItems.set(key, value),
  deleteItemAsync: async (key) => void mockSecureItems.delete(key),
}));

afterEach(() => mockSecureItems.clear());

// Metro bundles the source. In the CommonJS build, Babel cannot mark the gesture callbacks as worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
