import { startTcpProxy } from '../tcp-proxy.ts';

export function startDatabaseProxy(databaseUrl) {
  return startTcpProxy(databaseUrl, 3306);
}

/** Starts another instance of a test server, which reaches MySQL through the returned `proxy`. */
export async function addProxiedInstance(server) {
  const proxy = await startDatabaseProxy(server.config.DATABASE_URL);
  const instance = await server.addInstance({ environment: { DATABASE_URL: proxy.url } });
  return { proxy, instance };
}
