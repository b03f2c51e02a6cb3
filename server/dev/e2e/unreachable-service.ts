import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Returns the URL of a loopback server that drops every connection. */
export async function startUnreachableService(): Promise<string> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
