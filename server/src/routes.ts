import { adRoutes } from './features/ads/routes.ts';
import { alertRoutes } from './features/alerts/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { billingRoutes } from './features/billing/routes.ts';
import { chatRoutes } from './features/chat/routes.ts';
import { checkInRoutes } from './features/check-ins/routes.ts';
import { detailRoutes } from './features/details/routes.ts';
import { followRoutes } from './features/follows/routes.ts';
import { forecastRoutes } from './features/forecasts/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { ratingRoutes } from './features/ratings/routes.ts';
import { recommendationRoutes } from './features/recommendations/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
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
  ...reportRoutes,
  ...ratingRoutes,
  ...detailRoutes,
  ...recommendationRoutes,
  ...alertRoutes,
  ...billingRoutes,
  ...adRoutes,
];
