// Importing this runs the app on the phone's real storage adapter, over a stand-in database and files.

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('../fakes/phone').asyncStorage,
);
jest.mock('@/device/storage', () => ({
  ...jest.requireActual('../fakes/storage'),
  ...jest.requireActual('../../src/device/storage'),
}));
