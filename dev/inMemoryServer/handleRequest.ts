import { Refusal, type InMemoryServer } from './InMemoryServer';
import { createRoutes, type RouteRequest } from './routes';

const ID_PATTERN = /[0-9a-f-]{36}/;

type UntypedRoutes = Record<string, Record<string, ((request: RouteRequest) => unknown) | undefined> | undefined>;

export interface HttpRequest {
  method: string;
  url: string;
  authorization?: string;
  body?: unknown;
}

export interface HttpResponse {
  status: number;
  body: unknown;
}

export function handleRequest(
  server: InMemoryServer,
  { method, url, authorization = '', body }: HttpRequest,
): HttpResponse {
  const { pathname, searchParams } = new URL(url);
  const handler = (createRoutes(server) as UntypedRoutes)[pathname.replace(ID_PATTERN, '{id}')]?.[method];
  if (!handler) {
    return { status: 404, body: { code: 'not_found', message: `The in-memory server has no ${method} ${pathname}.` } };
  }
  try {
    const responseBody = handler({
      id: ID_PATTERN.exec(pathname)?.[0] ?? '',
      token: authorization.replace('Bearer ', ''),
      query: Object.fromEntries(searchParams),
      body,
    });
    return { status: responseBody === undefined ? 204 : 200, body: responseBody };
  } catch (error) {
    if (error instanceof Refusal) {
      return { status: error.status, body: error.body };
    }
    throw error;
  }
}
