import type { ThemeSetting } from '@/domain/settings';

import type { MapView } from './map-view';
import type { PlatformSignIn } from './platform-sign-in';
import type { ProBilling } from './pro-billing';
import type { PushGateway } from './push-gateway';
import type { TokenStorage } from './token-storage';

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
