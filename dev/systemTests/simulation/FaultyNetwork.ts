import assert from 'node:assert/strict';
import { ApiError, NetworkError } from '@/services/api/errors';
import type { ChangedRecords, Id, Mutation, PushRequest, PushResponse } from '@/types/api';
import type { Request } from './FaultyApiClient';
import { assertVisibleToGuardian } from './invariants';
import type { Random } from './Random';
import type { ServerMirror } from './ServerMirror';
import type { SimulatedDevice } from './SimulatedDevice';

const FAULTS = ['dropRequest', 'delayRequest', 'repeatRequest', 'loseReply', 'delayReply', 'delayReply'] as const;
const FAULT_PERCENTAGE = 30;

interface NetworkOptions {
  random: Random;
  server: ServerMirror;
  log(message: string): void;
  /** Makes something happen while device waits for a reply. */
  runConcurrentSteps(device: SimulatedDevice): Promise<void>;
}

/** Delivers the devices' requests one at a time, with faults, and checks each reply that the server gives. */
export class FaultyNetwork {
  hasFaults = false;
  /** Requests whose sender has timed out, and that the server has yet to receive. */
  private readonly delayedRequests: { device: SimulatedDevice; request: Request }[] = [];
  private readonly rejectedMutationIds = new Set<Id>();

  constructor(private readonly options: NetworkOptions) {}

  async handleRequest(device: SimulatedDevice, request: Request): Promise<unknown> {
    const { random, log, runConcurrentSteps } = this.options;
    if (!this.hasFaults || !random.getBoolean(FAULT_PERCENTAGE)) {
      return this.deliver(device, request);
    }
    const fault = random.pick(FAULTS);
    log(`${device.options.name}: ${fault} ${request.path}`);
    switch (fault) {
      case 'dropRequest':
        throw new NetworkError(fault);
      case 'delayRequest':
        this.delayedRequests.push({ device, request });
        throw new NetworkError(fault);
      case 'repeatRequest':
        await this.deliver(device, request);
        return this.deliver(device, request);
      case 'loseReply':
        await this.deliver(device, request);
        throw new NetworkError(fault);
      case 'delayReply': {
        const reply = await this.deliver(device, request);
        await runConcurrentSteps(device);
        return reply;
      }
    }
  }

  /** Delivers up to maxCount delayed requests, in any order. Nobody reads their replies. */
  async deliverDelayedRequests(maxCount = Infinity): Promise<void> {
    for (let count = 0; count < maxCount && this.delayedRequests.length > 0; count += 1) {
      const index = this.options.random.getInteger(0, this.delayedRequests.length - 1);
      for (const { device, request } of this.delayedRequests.splice(index, 1)) {
        this.options.log(`${device.options.name}: delayed ${request.path} arrives`);
        await this.deliver(device, request).catch(rethrowUnlessRefused);
      }
    }
  }

  private async deliver(device: SimulatedDevice, request: Request): Promise<unknown> {
    const reply = (await request.send()) as Partial<ChangedRecords & PushResponse>;
    const { server } = this.options;
    const changedRecords = request.path === '/sync' && !request.body ? [] : await server.refresh();
    if (reply.results) {
      const { mutations } = request.body as PushRequest;
      if (mutations.every(({ mutationId }) => device.appliedMutationIds.has(mutationId))) {
        assert.deepEqual(changedRecords, [], 'a replayed batch changed records');
      }
      this.checkResults(device, mutations, reply.results);
    }
    if (device.options.guardianId) {
      const records = reply.records ?? reply.results?.flatMap((result) => result.record ?? []) ?? [];
      // A later mutation of the batch cannot hide a record, because parents only add to what they see.
      assertVisibleToGuardian(server, device.options.guardianId, records);
    }
    return reply;
  }

  private checkResults(device: SimulatedDevice, mutations: Mutation[], results: PushResponse['results']): void {
    mutations.forEach(({ mutationId, operation, entity, recordId }, index) => {
      const { status, error } = results[index] ?? {};
      this.options.log(`  ${operation} ${entity} ${recordId}: ${status} ${error?.message ?? ''}`);
      if (status === 'rejected') {
        this.rejectedMutationIds.add(mutationId);
      }
      if (status === 'applied') {
        assert.ok(!this.rejectedMutationIds.has(mutationId), `mutation ${mutationId} was applied after its rejection`);
        device.appliedMutationIds.add(mutationId);
        assert.ok(this.options.server.hasStored(entity, recordId), `applied ${entity} ${recordId} was never stored`);
      }
    });
  }
}

/** A refusal is part of a run. Any other error, including every 5xx status, fails it. */
export function rethrowUnlessRefused(error: unknown): void {
  const isRefusal = error instanceof ApiError && error.status < 500;
  const isInjectedFault = error instanceof NetworkError && FAULTS.some((fault) => fault === error.message);
  if (!isRefusal && !isInjectedFault) {
    throw error;
  }
}
