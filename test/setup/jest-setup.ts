import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { sessionStore } from '@/services/account/session-store';

import { device, resetDevice } from '../fake-device';
import { resetMemoryStorage } from '../memory-async-storage';

// React captures a stack trace per element, so Jest's limit of 100 frames slows every render.
Error.stackTraceLimit = 10;

const nodeFetch = globalThis.fetch;

function fetchWhenOnline(...parameters: Parameters<typeof fetch>) {
  return device.isOnline
    ? nodeFetch(...parameters)
    : Promise.reject(new TypeError('Network request failed'));
}

Object.assign(globalThis, { fetch: fetchWhenOnline, WebSocket });

configure({ asyncUtilTimeout: 10_000 });

// Responses arrive between a test's steps, and the cache's timers must not keep Jest running.
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));
const setSessionState = sessionStore.setState;
sessionStore.setState = (state) => act(() => setSessionState(state));
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// FlashList sets state in an animation frame.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timeMs) =>
    act(() => {
      callback(timeMs);
    }),
  );

beforeEach(() => {
  resetDevice();
  resetMemoryStorage();
});
