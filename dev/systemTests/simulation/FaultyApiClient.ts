import { ApiClient } from '@/services/api/ApiClient';

export interface Request {
  path: string;
  body?: object;
  /** Sends the request to the server. Each call sends it again. */
  send(): Promise<unknown>;
}

/** The app's client, with every request handed to a function that decides its fate. */
export class FaultyApiClient extends ApiClient {
  constructor(
    baseUrl: string,
    token: string,
    private readonly intercept: (request: Request) => Promise<unknown>,
  ) {
    super(baseUrl, { token });
  }

  override get<Response>(path: string, query?: Record<string, string | undefined>): Promise<Response> {
    return this.intercept({ path, send: () => super.get(path, query) }) as Promise<Response>;
  }

  override post<Response = void>(path: string, body?: object): Promise<Response> {
    return this.intercept({ path, body, send: () => super.post(path, body) }) as Promise<Response>;
  }
}
