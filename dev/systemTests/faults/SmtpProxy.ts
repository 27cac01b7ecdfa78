import { once } from 'node:events';
import net from 'node:net';
import { getListeningPort, LOOPBACK_HOST } from '../../stack/network';

/** Passes connections to the mail sink or, while stalled, accepts them and never answers. */
export class SmtpProxy {
  private readonly server = net.createServer((socket) => this.handleConnection(socket));
  private stalledSockets: net.Socket[] | null = null;

  constructor(private readonly sinkPort: number) {}

  /** Returns the port. */
  async start(): Promise<number> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    return getListeningPort(this.server);
  }

  stall(): void {
    this.stalledSockets = [];
  }

  hasStalledConnection(): boolean {
    return Boolean(this.stalledSockets?.length);
  }

  /** Breaks the stalled connections, as the sender's timeout would, and passes later ones on. */
  resume(): void {
    this.stalledSockets?.forEach((socket) => socket.destroy());
    this.stalledSockets = null;
  }

  stop(): void {
    this.resume();
    this.server.close();
  }

  private handleConnection(socket: net.Socket): void {
    socket.on('error', () => socket.destroy());
    if (this.stalledSockets) {
      this.stalledSockets.push(socket);
      return;
    }
    const sinkSocket = net.connect(this.sinkPort, LOOPBACK_HOST).on('error', () => socket.destroy());
    socket.pipe(sinkSocket).pipe(socket);
  }
}
