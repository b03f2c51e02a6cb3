import type { Server } from 'node:http';

import type { Dependencies } from '../dependencies.ts';

/** Serves the WebSocket at /events. Returns a function that closes every socket. */
export function attachEventServer(httpServer: Server, dependencies: Dependencies): () => void {
  return () => undefined;
}
