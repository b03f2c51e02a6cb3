import { createFakeProBilling, type FakeStoreState } from '../test/fake-pro-billing';

declare global {
  /** End-to-end tests set this before the bundle runs, and a debugger console can change it. */
  var whitecapFakeStore: Partial<FakeStoreState> | undefined;
}

export const devProBilling = createFakeProBilling(globalThis.whitecapFakeStore);
globalThis.whitecapFakeStore = devProBilling.state;
