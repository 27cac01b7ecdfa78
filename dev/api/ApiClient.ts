import { randomUUID } from 'node:crypto';
import type { Instant } from '@/domain/time/londonTime';
import type { ErrorBody, Mutation, MutationResult, PullResponse, RecordCatalog, SyncRecord, paths } from '@/types/api';

/** Makes the development server handle one request at the given time. */
export const DEV_NOW_HEADER = 'X-Dev-Now';
const MAX_MUTATIONS_PER_REQUEST = 200;

type Entity = keyof RecordCatalog;
type PostPath = { [Path in keyof paths]: paths[Path] extends { post: object } ? Path : never }[keyof paths];
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;
type RequestBody<Path extends PostPath> = JsonBody<paths[Path]['post']['requestBody']>;
type ResponseBody<Path extends PostPath> = paths[Path]['post']['responses'] extends { 200: infer Response }
  ? JsonBody<Response>
  : undefined;

export class ApiRequestError extends Error {
  constructor(
    description: string,
    readonly body: ErrorBody | undefined,
  ) {
    super(`${description}: ${JSON.stringify(body)}`);
  }
}

interface ApiClientOptions {
  apiUrl: string;
  getNow(): Date;
  token?: string;
}

/** Calls the development server for demo data and tests. Every method but fetch and push rejects on a refusal. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  getNow(): Date {
    return this.options.getNow();
  }

  withToken(token: string): ApiClient {
    return new ApiClient({ ...this.options, token });
  }

  /** Returns a client whose requests the server handles at instant, to create history. */
  withTime(instant: Instant): ApiClient {
    return new ApiClient({ ...this.options, getNow: () => new Date(instant) });
  }

  /** Sends a request with the token and time, and resolves for any status. */
  fetch(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    headers.set(DEV_NOW_HEADER, this.getNow().toISOString());
    if (this.options.token) {
      headers.set('Authorization', `Bearer ${this.options.token}`);
    }
    return fetch(`${this.options.apiUrl}${path}`, { ...init, headers });
  }

  async request(path: string, init: RequestInit = {}): Promise<Response> {
    const response = await this.fetch(path, init);
    if (!response.ok) {
      const body = await response.json().catch(() => undefined);
      throw new ApiRequestError(`${init.method ?? 'GET'} ${path} answered ${response.status}`, body);
    }
    return response;
  }

  /** id replaces `{id}` in path. */
  async post<Path extends PostPath>(
    path: Path,
    { id = '', body }: { id?: string; body?: RequestBody<Path> } = {},
  ): Promise<ResponseBody<Path>> {
    const response = await this.request(path.replace('{id}', id), {
      method: 'POST',
      headers: body === undefined ? {} : { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    return response.status === 204 ? (undefined as ResponseBody<Path>) : response.json();
  }

  /** Uploads mutations in order and returns the result of each, whether or not it was applied. */
  async push(mutations: Omit<Mutation, 'mutationId'>[]): Promise<MutationResult[]> {
    const results: MutationResult[] = [];
    for (let index = 0; index < mutations.length; index += MAX_MUTATIONS_PER_REQUEST) {
      const batch = mutations
        .slice(index, index + MAX_MUTATIONS_PER_REQUEST)
        .map((mutation) => ({ ...mutation, mutationId: randomUUID() }));
      const response = await this.post('/sync', { body: { mutations: batch } });
      results.push(...response.results);
    }
    return results;
  }

  /** Returns the records as the server stored them. */
  createAll<Name extends Entity>(entity: Name, records: RecordCatalog[Name][]): Promise<RecordCatalog[Name][]> {
    return this.apply(records.map(({ id, ...fields }) => ({ entity, recordId: id, operation: 'create', fields })));
  }

  async create<Name extends Entity>(entity: Name, record: RecordCatalog[Name]): Promise<RecordCatalog[Name]> {
    const [storedRecord] = await this.createAll(entity, [record]);
    return storedRecord as RecordCatalog[Name];
  }

  async update<Name extends Entity>(
    entity: Name,
    recordId: string,
    fields: Partial<RecordCatalog[Name]>,
  ): Promise<RecordCatalog[Name]> {
    const [storedRecord] = await this.apply([{ entity, recordId, operation: 'update', fields }]);
    return storedRecord as RecordCatalog[Name];
  }

  async delete(entity: Entity, recordId: string): Promise<void> {
    await this.apply([{ entity, recordId, operation: 'delete', fields: {} }]);
  }

  /** Returns every record that the token may see. */
  async pullAll(): Promise<SyncRecord[]> {
    const records: SyncRecord[] = [];
    let page: PullResponse | undefined;
    do {
      const response = await this.request(page ? `/sync?since=${encodeURIComponent(page.cursor)}` : '/sync');
      page = (await response.json()) as PullResponse;
      records.push(...page.records);
    } while (page.hasMore);
    return records;
  }

  /** The result has the childminder's types; a parent's records lack the private fields. */
  async list<Name extends Entity>(entity: Name): Promise<RecordCatalog[Name][]> {
    const records = await this.pullAll();
    return records
      .filter((record) => record.entity === entity && record.fields !== null)
      .map((record) => record.fields as RecordCatalog[Name]);
  }

  private async apply<StoredRecord>(mutations: Omit<Mutation, 'mutationId'>[]): Promise<StoredRecord[]> {
    const results = await this.push(mutations);
    return results.map(({ status, record, error }, index) => {
      if (status !== 'applied') {
        throw new ApiRequestError(`Mutation ${JSON.stringify(mutations[index])} was ${status}`, error);
      }
      return record?.fields as StoredRecord;
    });
  }
}
