import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { PROJECT_ROOT } from '../paths';

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<{ baseURL: string; stop: () => void }> {
  const server = createServer(sirv(path.join(PROJECT_ROOT, 'dev/dist'), { single: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { baseURL: `http://127.0.0.1:${port}`, stop: () => server.close().closeAllConnections() };
}
