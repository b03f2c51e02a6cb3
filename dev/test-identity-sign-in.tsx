import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/controls/button';
import type { PlatformButtonProps, PlatformSignIn } from '@/services/account/platform-sign-in';

function TestIdentityButton({ onPress }: PlatformButtonProps): ReactNode {
  return (
    <Button variant="secondary" icon={FlaskConical} label="Use test identity" onPress={onPress} />
  );
}

/** Stands in for Apple and Google. Only the server's dev entry and the stub accept its token. */
export const testIdentitySignIn: PlatformSignIn = {
  provider: 'google',
  Button: TestIdentityButton,
  requestIdentity: (nonce) =>
    Promise.resolve({
      idToken: `test-identity:${nonce}`,
      email: 'identity@whitecap.test',
      givenName: 'Toni',
    }),
};
