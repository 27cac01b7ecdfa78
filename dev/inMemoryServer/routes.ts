import { randomUUID } from 'node:crypto';
import { zipSync, strToU8 } from 'fflate';
import { toLocalDate } from '@/domain/time/londonTime';
import type { paths } from '@/types/api';
import { buildSetting } from '../factories/records';
import type { InMemoryServer } from './InMemoryServer';

type Method = 'get' | 'post';
type JsonBody<Message, Fallback> = Message extends { content: { 'application/json': infer Body } } ? Body : Fallback;

export interface RouteRequest<Body = unknown, Query = unknown> {
  /** The value of `{id}` in the path. */
  id: string;
  token: string;
  body: Body;
  query: Query;
}

type Handler<Operation> = Operation extends { parameters: { query?: infer Query }; requestBody?: infer Request }
  ? (
      request: RouteRequest<JsonBody<Request, unknown>, Query>,
    ) => Operation extends { responses: { 200: infer Response } } ? JsonBody<Response, Uint8Array> : void
  : never;

/** Paths, request bodies and responses are checked against server/openapi.yaml. */
type Routes = { [Path in keyof paths]?: { [Name in Method]?: Handler<paths[Path][Name]> } };

export function createRoutes(server: InMemoryServer): Routes {
  const { records } = server;

  return {
    '/auth/signup': { post: ({ body }) => server.addUser(body.email) },
    '/auth/login': { post: ({ body }) => server.getSessionByEmail(body.email) },
    '/auth/renew': { post: ({ token }) => server.getSessionByToken(token) },
    '/auth/logout': { post: () => undefined },
    '/auth/invite': {
      post: ({ body }) => ({ records: [records.put('guardian', { id: body.guardianId, inviteStatus: 'invited' })] }),
    },
    '/auth/accept-invite': {
      post: ({ token }) =>
        server.addMembership(server.getSessionByToken(token), server.setting, 'parent', server.guardian.name),
    },
    '/settings': {
      post({ token, body }) {
        records.put('setting', buildSetting(body));
        return server.addMembership(server.getSessionByToken(token), body, 'childminder', body.ownerName);
      },
    },
    '/sync': {
      get: ({ query }) => records.pullChanges(query?.since),
      post: ({ body }) => ({
        results: body.mutations.map((mutation) => ({
          mutationId: mutation.mutationId,
          status: 'applied',
          record: records.applyMutation(mutation),
        })),
      }),
    },
    '/invoices/{id}/send': {
      post({ id }) {
        const now = server.getNow();
        const sentFields = {
          status: 'sent',
          sentAt: now.toISOString(),
          dueDate: toLocalDate(now),
          paidPence: 0,
        } as const;
        return { records: [records.put('invoice', { id, ...sentFields })] };
      },
    },
    '/invoices/{id}/void': { post: ({ id }) => ({ records: [records.put('invoice', { id, status: 'void' })] }) },
    '/invoices/{id}/pay': {
      post: ({ id }) => ({
        id: randomUUID(),
        url: `https://cards.invalid/${id}`,
        status: 'open',
        returnUrl: 'wellies://payment-return',
      }),
    },
    '/photos': { post: ({ query }) => ({ records: query ? [records.put('photo', query)] : [] }) },
    '/export.zip': {
      get: () => zipSync({ 'records.json': strToU8(JSON.stringify(records.pullChanges().records)) }),
    },
  };
}
