import { account } from './en/account';
import { alerts } from './en/alerts';
import { billing } from './en/billing';
import { chat } from './en/chat';
import { common } from './en/common';
import { details } from './en/details';
import { errors } from './en/errors';
import { forecast } from './en/forecast';
import { home } from './en/home';
import { legal } from './en/legal';
import { method } from './en/method';
import { occupancy } from './en/occupancy';
import { onboarding } from './en/onboarding';
import { recommend } from './en/recommend';
import { report } from './en/report';
import { search } from './en/search';
import { settings } from './en/settings';
import { ui } from './en/ui';

export const en = {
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
