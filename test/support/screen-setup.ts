// expo-router/testing-library installs Reanimated's partial mock; the sheet and the list need the real module.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual<object>('react-native-reanimated'),
);
