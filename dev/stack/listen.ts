import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

export type Stop = () => Promise<unknown>;

export async function listen(app: RequestListener, host: string, port: number): Promise<Stop> {
  const server = createServer(app).listen(port, host);
  // A client that reuses a connection just as the default five seconds end would see it reset.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return () => {
    server.close().closeAllConnections();
    return once(server, 'close');
  };
}
