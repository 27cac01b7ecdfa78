import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { ConnectivityAdapter } from '@/services/device/adapters';
import { handleRequest, type HttpRequest, type HttpResponse } from '../inMemoryServer/handleRequest';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';

export interface Network extends ConnectivityAdapter {
  send(request: HttpRequest): HttpResponse | Promise<HttpResponse>;
}

/** Connects the app to an InMemoryServer, and can be disconnected. */
export class TestNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly server: InMemoryServer) {}

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  send(request: HttpRequest): HttpResponse {
    if (!this.isConnected) {
      throw new AxiosError('The test network is disconnected.', AxiosError.ERR_NETWORK);
    }
    return handleRequest(this.server, request);
  }

  /** An axios adapter. */
  async sendAxiosRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const { status, body } = this.send({
      method: config.method ?? 'get',
      url: axios.getUri(config),
      authorization: config.headers.Authorization?.toString(),
      body: config.data === undefined ? undefined : JSON.parse(config.data),
    });
    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (status >= 400) {
      throw new AxiosError(
        `The in-memory server answered ${status}.`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        {},
        response,
      );
    }
    return response;
  }
}
