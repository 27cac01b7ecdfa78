import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';
const CONNECT_TIMEOUT_MILLISECONDS = 3000;

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MILLISECONDS) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export function getListeningPort(server: net.Server): number {
  return (server.address() as net.AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const port = getListeningPort(server);
  await once(server.close(), 'close');
  return port;
}
