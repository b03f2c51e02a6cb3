import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createAccountStub, type AccountState } from './account-stub';
import { type CoreState, createCoreState } from './core';
import { createFollowStub, type FollowState } from './follow-stub';
import { createForecastStub, type ForecastState } from './forecast-stub';
import { createSearchHandlers } from './search-stub';
import { createStubApp } from './stub-app';

export type StubState = CoreState & ForecastState & FollowState & AccountState;

export interface StubServer {
  url: string;
  state: StubState;
  close: () => Promise<void>;
}

/** An in-memory stand-in for the server, with fixed forecasts. Port 0 selects a free port. */
export async function startStubServer({ port = 0, host = '127.0.0.1' } = {}): Promise<StubServer> {
  const core = createCoreState();
  const forecasts = createForecastStub(core);
  const follows = createFollowStub(core, forecasts.state);
  const accounts = createAccountStub(core, follows.state);

  const app = createStubApp(core.switches, {
    ...forecasts.handlers,
    ...follows.handlers,
    ...accounts.handlers,
    ...createSearchHandlers(core),
  });
  const httpServer = app.listen(port, host);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state: {
      ...core,
      ...forecasts.state,
      ...follows.state,
      ...accounts.state,
    },
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
