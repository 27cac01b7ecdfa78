import { discardChange, listRefusedChanges } from '@/database/outbox/refusedChanges';
import type { Id } from '@/types/api';
import { createChildminder, createFamily, createParent, logIn, type Account } from '../../api/accounts';
import type { ApiClient } from '../../api/ApiClient';
import type { Inbox } from '../../api/Inbox';
import { FaultyNetwork, rethrowUnlessRefused } from './FaultyNetwork';
import type { ActionContext, Feature } from './Feature';
import { FEATURES } from './loadFeatures';
import { assertEqualToServer, assertRemainingChangesAreShown } from './invariants';
import { Random } from './Random';
import { ServerMirror } from './ServerMirror';
import { SimulatedDevice } from './SimulatedDevice';

/** Grows with the features, so that each keeps its share of a run. */
const STEP_COUNT = 40 * FEATURES.length;

interface SimulationEnvironment {
  apiUrl: string;
  api: ApiClient;
  inbox: Inbox;
}

function listActions<Kind extends 'childminderActions' | 'parentActions' | 'onlineActions'>(kind: Kind) {
  return FEATURES.flatMap((feature) => Object.entries(feature[kind] ?? {})) as [
    string,
    NonNullable<Feature[Kind]>[string],
  ][];
}

/** One setting, in which two childminder devices and two parents act at random over a faulty network. */
export class Simulation {
  /** What happened, in order, for the report of a failure. */
  readonly history: string[] = [];
  private readonly random: Random;
  private readonly devices: SimulatedDevice[] = [];
  private server!: ServerMirror;
  private network!: FaultyNetwork;

  constructor(
    seed: number,
    private readonly environment: SimulationEnvironment,
  ) {
    this.random = new Random(seed);
  }

  async run(): Promise<void> {
    await this.createSetting();
    await this.synchronizeAll();

    this.network.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await this.runStep(this.random.pick(this.devices));
    }
    this.network.hasFaults = false;
    await this.network.deliverDelayedRequests();

    await this.synchronizeAll();
    for (const device of this.devices) {
      await assertRemainingChangesAreShown(device);
      await device.runAction(discardRefusedChanges);
    }
    await this.synchronizeAll();
    for (const device of this.devices) {
      this.history.push(`${device.options.name}: compare with the server`);
      await assertEqualToServer(device);
      await device.workspace.close();
    }
    FEATURES.forEach((feature) => feature.checkInvariants?.(this.server));
  }

  private async createSetting(): Promise<void> {
    const { api, inbox } = this.environment;
    const childminder = await createChildminder(api, { id: this.random.createId(), capacity: 2 });
    this.server = new ServerMirror(childminder.api);
    this.network = new FaultyNetwork({
      random: this.random,
      server: this.server,
      log: (message) => this.history.push(message),
      runConcurrentSteps: (device) => this.runConcurrentSteps(device),
    });
    await this.addDevice('tablet', childminder);
    await this.addDevice('phone', await logIn(api, childminder.credentials));
    for (const name of ['first parent', 'second parent']) {
      const childOverrides = { id: this.random.createId(), photoConsent: true };
      const { guardian } = await createFamily(childminder, childOverrides, { id: this.random.createId() });
      await this.addDevice(name, await createParent(childminder, guardian, inbox), guardian.id);
    }
    await this.server.refresh();
  }

  private async addDevice(name: string, account: Account, guardianId?: Id): Promise<void> {
    const device = new SimulatedDevice({
      name,
      account,
      guardianId,
      apiUrl: this.environment.apiUrl,
      random: this.random,
      intercept: (sender, request) => this.network.handleRequest(sender, request),
    });
    await device.start();
    this.devices.push(device);
  }

  private async runStep(device: SimulatedDevice): Promise<void> {
    const percentile = this.random.getInteger(1, 100);
    if (percentile <= 55) {
      await this.runLocalActions(device);
    } else if (percentile <= 80) {
      await this.synchronize(device);
    } else if (percentile <= 92) {
      await this.runOnlineAction(device);
    } else if (percentile <= 96) {
      await this.network.deliverDelayedRequests(1);
    } else {
      this.history.push(`${device.options.name}: restart`);
      await device.restart();
    }
  }

  /** The waiting device's user carries on, and so does another device. */
  private async runConcurrentSteps(waitingDevice: SimulatedDevice): Promise<void> {
    await this.runLocalActions(waitingDevice);
    const otherDevice = this.random.pick(this.devices);
    if (!otherDevice.isBusy) {
      await this.runLocalActions(otherDevice);
      await this.synchronize(otherDevice);
    }
  }

  private async runLocalActions(device: SimulatedDevice): Promise<void> {
    const isParent = device.options.guardianId !== undefined;
    const actions = listActions(isParent ? 'parentActions' : 'childminderActions');
    for (let count = isParent ? 1 : this.random.getInteger(1, 4); count > 0; count -= 1) {
      const [name, action] = this.random.pick(actions);
      this.history.push(`${device.options.name}: ${name}`);
      await device.runAction(action as (context: ActionContext) => Promise<unknown>);
    }
  }

  private async runOnlineAction(device: SimulatedDevice): Promise<void> {
    if (device.options.guardianId !== undefined) {
      return this.synchronize(device);
    }
    const [name, action] = this.random.pick(listActions('onlineActions'));
    const request = await device.runAction(action);
    if (request) {
      await this.runExchange(device, name, () => device.workspace.runOnline(request).catch(rethrowUnlessRefused));
    }
  }

  private synchronize(device: SimulatedDevice): Promise<void> {
    return this.runExchange(device, 'synchronize', () =>
      device.workspace.syncEngine.synchronize().catch(rethrowUnlessRefused),
    );
  }

  private async runExchange(device: SimulatedDevice, name: string, exchange: () => Promise<void>): Promise<void> {
    this.history.push(`${device.options.name}: ${name}`);
    device.isBusy = true;
    await exchange();
    device.isBusy = false;
    await device.assertNoMutationLost();
  }

  /** The second round gives each device what the later ones uploaded in the first. */
  private async synchronizeAll(): Promise<void> {
    for (const device of [...this.devices, ...this.devices]) {
      await this.synchronize(device);
    }
  }
}

async function discardRefusedChanges({ writer }: ActionContext): Promise<void> {
  for (const change of await listRefusedChanges(writer)) {
    await discardChange(writer, change);
  }
}
