import { Router } from 'express';

import type { DevMailClient } from './dev-mail-client.ts';

/** Lets an end-to-end test read the code that a user would find in their inbox. */
export function createSignInCodeRouter(mail: DevMailClient): Router {
  return Router().get('/sign-in-codes/:email', (request, response) => {
    const code = mail.getLastCode(request.params.email);
    response.status(code ? 200 : 404).json({ code });
  });
}
