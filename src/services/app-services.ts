import type { ThemeSetting } from '@/domain/account/settings';

import type { PlatformSignIn } from './account/platform-sign-in';
import type { TokenStorage } from './account/token-storage';
import type { PushGateway } from './alerts/push-gateway';
import type { ProBilling } from './billing/pro-billing';
import type { MapView } from './map-view';

/** Everything that differs between the production entry, the dev entry and tests. */
export interface AppServices {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  /** Applies the theme to what the operating system draws: keyboard, dialogs, navigation bar. */
  setNativeTheme: (theme: ThemeSetting) => void;
  /** Null in a build without a Google Maps key. */
  MapView: MapView | null;
  /** Null when this build offers e-mail sign-in only. */
  platformSignIn: PlatformSignIn | null;
  proBilling: ProBilling;
  pushGateway: PushGateway;
}
