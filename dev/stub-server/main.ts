import { STUB_SIGN_IN_CODE } from './account-stub';
import { STUB_USERS } from './core';
import { startStubServer } from './stub-server';

// Listens on every interface, so that a phone in the same network reaches it.
void startStubServer({ port: Number(process.env.PORT ?? 3000), host: '0.0.0.0' }).then(
  ({ url, state }) => {
    const emails = Object.values(STUB_USERS).map(({ email }) => email);
    console.log(`Stub server: ${url}`);
    console.log(`Test logins: ${emails.join(', ')}. Sign-in code: ${STUB_SIGN_IN_CODE}`);
    console.log(
      `Switches: curl -X PATCH ${url}/switches --json '${JSON.stringify(state.switches)}'`,
    );
  },
);
