import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import './index';
import { onDeviceModel } from './modules/on-device-model';

// Only native modules are replaced. The entry, the adapters and the app are the shipped ones.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('./modules/on-device-model', () => ({
  onDeviceModel: { getStatus: jest.fn() },
}));
jest.mock('./modules/store-billing', () => ({
  storeBilling: {
    getPurchases: async () => [],
    finishPurchases: async () => {},
    addListener: () => ({ remove() {} }),
  },
}));

const [[Root]] = registerRootComponent.mock.calls;

test('the production entry launches to the empty library', async () => {
  onDeviceModel.getStatus.mockResolvedValue('available');
  render(<Root />);
  expect(await screen.findByText(/No memos yet/)).toBeOnTheScreen();
});

test('the production entry shows the model gate on a phone that is too old', async () => {
  onDeviceModel.getStatus.mockResolvedValue('osTooOld');
  render(<Root />);
  expect(await screen.findByText(/On-device writing isn't available/)).toBeOnTheScreen();
});
