require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// Jest has no layout engine, so FlashList is told that it fills a phone screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createLayout = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: createLayout(844),
    measureFirstChildLayout: createLayout(844),
    measureItemLayout: createLayout(80),
  };
});

// Expo Router's test library installs Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
