import type { ComponentType } from 'react';

import type { ApiSchemas } from '../api/api-client';

export interface PlatformIdentity {
  idToken: string;
  /** These two only prefill forms. The server trusts nothing but `idToken`. */
  email: string | null;
  givenName: string | null;
}

export interface PlatformButtonProps {
  onPress: () => void;
}

export interface PlatformSignIn {
  provider: ApiSchemas['IdentityProvider'];
  /** Both providers' branding rules prescribe the button. */
  Button: ComponentType<PlatformButtonProps>;
  /** Shows the provider's dialog. Resolves with `null` when the user cancels it. */
  requestIdentity: (nonce: string) => Promise<PlatformIdentity | null>;
}
