import type { ApiClient } from '../api/ApiClient';
import type { LiveSocket, Unsubscribe } from '../device/adapters';
import { getBackoffMilliseconds } from './backoff';

/**
 * Keeps a WebSocket to /live open and calls onChange whenever the server has something to pull. The server sends a
 * message on connecting, so nothing is missed between connections.
 */
export function subscribeToLiveUpdates(
  api: ApiClient,
  openSocket: (url: string) => LiveSocket,
  onChange: () => void,
): Unsubscribe {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = openSocket(`${api.baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token: api.getToken() }));
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = () => {
      failureCount += 1;
      if (failureCount === 1) {
        // The server closes the socket when access is revoked, and a pull finds that out.
        onChange();
      }
      reconnectTimer = setTimeout(connect, getBackoffMilliseconds(failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
