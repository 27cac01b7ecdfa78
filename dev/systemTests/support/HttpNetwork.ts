import type { Unsubscribe } from '@/services/device/adapters';
import type { HttpRequest, HttpResponse } from '../../inMemoryServer/handleRequest';
import type { Network } from '../../testing/TestNetwork';

/** Carries a device's file transfers to a real server. It always reports a connection. */
export class HttpNetwork implements Network {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(true);
    return () => undefined;
  }

  async send({ method, url, authorization = '', body }: HttpRequest): Promise<HttpResponse> {
    const headers = { Authorization: authorization, 'Content-Type': 'application/octet-stream' };
    const response = await fetch(url, { method, headers, body: body as BodyInit });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: isJson ? await response.json() : await response.arrayBuffer() };
  }
}
