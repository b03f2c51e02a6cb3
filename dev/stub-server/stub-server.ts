import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createAccountStub, type AccountState } from './account-stub';
import { createAlertStub, type AlertState } from './alert-stub';
import { createBillingStub, type BillingState } from './billing-stub';
import { createChatStub, type ChatState } from './chat-stub';
import { createCheckInStub, type CheckInState } from './check-in-stub';
import { createCoreState, type CoreState } from './core';
import { createDetailStub, type DetailState } from './detail-stub';
import { createEventStub, type EventState } from './event-stub';
import { createFollowStub, type FollowState } from './follow-stub';
import { createForecastStub, type ForecastState } from './forecast-stub';
import { createRatingStub, type RatingState } from './rating-stub';
import { createRecommendationHandlers } from './recommendation-stub';
import { createReportStub, type ReportState } from './report-stub';
import { createSearchHandlers } from './search-stub';
import { createStubApp } from './stub-app';

export type StubState = CoreState &
  EventState &
  ForecastState &
  FollowState &
  AccountState &
  ChatState &
  CheckInState &
  ReportState &
  RatingState &
  AlertState &
  BillingState &
  DetailState;

export interface StubServer {
  url: string;
  state: StubState;
  close: () => Promise<void>;
}

/** An in-memory stand-in for the server, with fixed forecasts. Port 0 selects a free port. */
export async function startStubServer({ port = 0, host = '127.0.0.1' } = {}): Promise<StubServer> {
  const core = createCoreState();
  const events = createEventStub();
  const checkIns = createCheckInStub(core, events.state);
  const forecasts = createForecastStub(core);
  const follows = createFollowStub(core, forecasts.state, checkIns.state.countCheckIns);
  const accounts = createAccountStub(core, follows.state);
  const chat = createChatStub(core, events.state);
  const reports = createReportStub(core, chat.state);
  const ratings = createRatingStub(core, forecasts.state);
  const alerts = createAlertStub(core, follows.state);
  const billing = createBillingStub(core);
  const details = createDetailStub(core);

  const app = createStubApp(core.switches, {
    ...forecasts.handlers,
    ...follows.handlers,
    ...accounts.handlers,
    ...chat.handlers,
    ...checkIns.handlers,
    ...reports.handlers,
    ...ratings.handlers,
    ...alerts.handlers,
    ...billing.handlers,
    ...details.handlers,
    ...createSearchHandlers(core),
    ...createRecommendationHandlers(core, forecasts.state),
  });
  const httpServer = app.listen(port, host);
  events.attachToServer(httpServer);
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state: {
      ...core,
      ...events.state,
      ...forecasts.state,
      ...follows.state,
      ...accounts.state,
      ...chat.state,
      ...checkIns.state,
      ...reports.state,
      ...ratings.state,
      ...alerts.state,
      ...billing.state,
      ...details.state,
    },
    async close() {
      events.close();
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
