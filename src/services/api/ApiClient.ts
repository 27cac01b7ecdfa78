import {
  create as createAxios,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponseTransformer,
} from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';
import type { Session } from '@/types/api';
import { type ApiError, hasErrorCode, toRequestError } from './errors';

const REQUEST_TIMEOUT_MILLISECONDS = 15_000;
const FILE_REQUEST_TIMEOUT_MILLISECONDS = 180_000;
const RENEW_PATH = '/auth/renew';

/** A request for a file receives bytes even when the server answers with a JSON error. */
const decodeFileResponse: AxiosResponseTransformer = (data: ArrayBuffer, headers) =>
  headers.has('Content-Type', (value) => value.includes('json'))
    ? JSON.parse(new TextDecoder().decode(data))
    : new Uint8Array(data);

interface Authentication {
  token: string;
  onRenewed?(session: Session): void;
  /** The server no longer accepts the token. */
  onRefused?(error: ApiError): void;
}

/**
 * Calls the API as one membership, or anonymously. Rejects with ApiError or NetworkError. Switching membership creates
 * a new client, so a request that is under way can never fetch another setting's records.
 */
export class ApiClient {
  private readonly http: AxiosInstance;
  private token: string | undefined;

  constructor(
    readonly baseUrl: string,
    private readonly authentication?: Authentication,
  ) {
    this.token = authentication?.token;
    this.http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MILLISECONDS });
    // One quick retry covers a keep-alive connection that the server closed. Longer backoff belongs to the caller.
    axiosRetry(this.http, {
      retries: 1,
      retryDelay: exponentialDelay,
      retryCondition: (error) => error.config?.method === 'get' && isNetworkError(error),
    });
  }

  getToken(): string | undefined {
    return this.token;
  }

  getHeaders(): Record<string, string> {
    return this.token ? { Authorization: `Bearer ${this.token}` } : {};
  }

  get<Response>(path: string, query?: Record<string, string | undefined>): Promise<Response> {
    return this.runAuthenticated(() => this.send<Response>({ method: 'get', url: path, params: query }));
  }

  post<Response = void>(path: string, body?: object): Promise<Response> {
    return this.runAuthenticated(() => this.send<Response>({ method: 'post', url: path, data: body }));
  }

  postForFile(path: string, body: object): Promise<Uint8Array> {
    return this.runAuthenticated(() =>
      this.send<Uint8Array>({
        method: 'post',
        url: path,
        data: body,
        responseType: 'arraybuffer',
        transformResponse: decodeFileResponse,
        timeout: FILE_REQUEST_TIMEOUT_MILLISECONDS,
      }),
    );
  }

  /** Replaces the token and reports the account's current memberships. */
  renewToken(): Promise<void> {
    return this.reportRefusal(async () => {
      const session = await this.send<Session>({ method: 'post', url: RENEW_PATH, data: {} });
      this.token = session.token;
      this.authentication?.onRenewed?.(session);
    });
  }

  /** Runs request, which reads getHeaders, and runs it once more with a new token if the token had expired. */
  async runAuthenticated<Response>(request: () => Promise<Response>): Promise<Response> {
    try {
      return await this.reportRefusal(request);
    } catch (error) {
      if (!hasErrorCode(error, 'token_expired')) {
        throw error;
      }
      await this.renewToken();
      return this.reportRefusal(request);
    }
  }

  private async reportRefusal<Response>(request: () => Promise<Response>): Promise<Response> {
    try {
      return await request();
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'membership_revoked')) {
        this.authentication?.onRefused?.(error);
      }
      throw error;
    }
  }

  private async send<Response>(config: AxiosRequestConfig): Promise<Response> {
    try {
      const response = await this.http.request<Response>({ ...config, headers: this.getHeaders() });
      return response.data;
    } catch (error) {
      throw toRequestError(error);
    }
  }
}
