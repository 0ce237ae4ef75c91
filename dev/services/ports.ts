import { once } from 'node:events';
import net from 'node:net';

/** Returns the first of `ports` on which another process listens. */
export async function findOccupiedPort(ports: number[]): Promise<number | undefined> {
  for (const port of ports) {
    const server = net.createServer();
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    } catch {
      return port;
    }
    await once(server.close(), 'close');
  }
  return undefined;
}
