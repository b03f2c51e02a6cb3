import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { startStubServer, type StubServer } from '../../dev/stub-server/stub-server';
import { watchConnectivity } from './connectivity';

// Runs NetInfo's own probe, and replaces only its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

let server: StubServer;
let stopWatching: () => void;

function setNativeState(state: { isConnected: boolean; isInternetReachable?: boolean }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
}

function waitForOnlineState(expected: boolean) {
  return waitFor(() => expect(onlineManager.isOnline()).toBe(expected));
}

beforeEach(async () => {
  server = await startStubServer();
});

afterEach(async () => {
  // NetInfo stops its probe timer only without a connection.
  setNativeState({ isConnected: false });
  await NetInfo.refresh();
  stopWatching();
  await server.close();
});

it('returns online when the server answers on a network that Android reports as having no internet', async () => {
  onlineManager.setOnline(false);
  setNativeState({ isConnected: true, isInternetReachable: false });
  stopWatching = watchConnectivity(server.url);
  await waitForOnlineState(true);

  await NetInfo.refresh();

  await waitForOnlineState(true);
});

it('detects a network that connected while the app was suspended', async () => {
  onlineManager.setOnline(true);
  setNativeState({ isConnected: false });
  stopWatching = watchConnectivity(server.url);
  await waitForOnlineState(false);
  focusManager.setFocused(false);
  setNativeState({ isConnected: true });

  focusManager.setFocused(true);

  await waitForOnlineState(true);
});
