import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy between a controller and a server instance. */
export class TcpProxy {
  private readonly server = createServer((socket) =>
    this.forwardConnection(socket),
  );
  private readonly sockets = new Set<Socket>();
  private isDroppingData = false;

  /** Changing `targetUrl` affects new connections only, as at a load balancer. */
  constructor(public targetUrl: string) {}

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop(): void {
    this.server.close();
    this.sockets.forEach((socket) => socket.destroy());
  }

  /** While set, data is discarded and a close is not forwarded to the peer. */
  setDroppingData(isDroppingData: boolean): void {
    this.isDroppingData = isDroppingData;
  }

  private forwardConnection(client: Socket): void {
    const target = connect(Number(new URL(this.targetUrl).port), '127.0.0.1');
    this.copyData(client, target);
    this.copyData(target, client);
  }

  private copyData(source: Socket, destination: Socket): void {
    this.sockets.add(source);
    source.on('data', (data) => {
      if (!this.isDroppingData) destination.write(data);
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      if (!this.isDroppingData) destination.end();
    });
  }
}
