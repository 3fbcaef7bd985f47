/** An HTTPS server on loopback whose files misbehave on request. */
import type { IncomingHttpHeaders } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { generate } from 'selfsigned';
import { respond, type Route } from './respond';

export type FixtureServer = Awaited<ReturnType<typeof startFixtureServer>>;

export async function startFixtureServer() {
  const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'basicConstraints', cA: true },
      {
        name: 'subjectAltName',
        altNames: [
          { type: 2, value: 'localhost' },
          { type: 7, ip: '127.0.0.1' },
        ],
      },
    ],
  });
  const routes = new Map<string, Route>();
  const requests: { method?: string; path: string; headers: IncomingHttpHeaders }[] = [];

  const server = createServer({ key: pems.private, cert: pems.cert }, (request, response) => {
    const [path = ''] = (request.url ?? '').split('?');
    requests.push({ method: request.method, path, headers: request.headers });
    respond(routes.get(path) ?? { status: 404 }, request, response).catch(() => response.destroy());
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `https://localhost:${(server.address() as AddressInfo).port}`;

  return {
    origin,
    certificate: pems.cert,
    requests,
    /** Serves `route` at `path` from now on, and returns its address. */
    serve(path: string, route: Route): string {
      routes.set(path, route);
      return origin + path;
    },
    close(): Promise<void> {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
