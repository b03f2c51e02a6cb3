import { account } from './de/account';
import { alerts } from './de/alerts';
import { billing } from './de/billing';
import { chat } from './de/chat';
import { common } from './de/common';
import { details } from './de/details';
import { errors } from './de/errors';
import { forecast } from './de/forecast';
import { home } from './de/home';
import { legal } from './de/legal';
import { method } from './de/method';
import { occupancy } from './de/occupancy';
import { onboarding } from './de/onboarding';
import { recommend } from './de/recommend';
import { report } from './de/report';
import { search } from './de/search';
import { settings } from './de/settings';
import { ui } from './de/ui';

export const de = {
  account,
  alerts,
  billing,
  chat,
  common,
  details,
  errors,
  forecast,
  home,
  legal,
  method,
  occupancy,
  onboarding,
  recommend,
  report,
  search,
  settings,
  ui,
};
