import { authRoutes } from './features/auth/routes.ts';
import { chatRoutes } from './features/chat/routes.ts';
import { checkInRoutes } from './features/check-ins/routes.ts';
import { followRoutes } from './features/follows/routes.ts';
import { forecastRoutes } from './features/forecasts/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { spotRoutes } from './features/spots/routes.ts';
import { userRoutes } from './features/users/routes.ts';
import type { Route } from './http/route.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...spotRoutes,
  ...forecastRoutes,
  ...followRoutes,
  ...chatRoutes,
  ...checkInRoutes,
];
