import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { getBackendAddress } from "../../dev/backend/environment";
import type { BackendAddress } from "../../dev/ports";
import { addCleanup } from "./cleanup";

/** `dropResponses` delivers requests and loses their replies. `down` refuses every connection. */
type LinkMode = "up" | "down" | "dropResponses";

export interface NetworkProxy {
  /** Pass this to a client's services in place of the backend's address. */
  address: BackendAddress;
  setMode(mode: LinkMode): void;
}

/** A loopback link to Firestore, the Functions and the stand-in server that a test can break. */
export async function createNetworkProxy(): Promise<NetworkProxy> {
  const { host, ports } = getBackendAddress();
  const sockets = new Set<Socket>();
  let mode: LinkMode = "up";

  function destroySockets(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  function linkSockets(socket: Socket, peer: Socket): void {
    sockets.add(socket.setNoDelay());
    socket.on("error", () => peer.destroy());
    socket.on("close", () => {
      sockets.delete(socket);
      peer.end();
    });
  }

  async function forwardPort(port: number): Promise<number> {
    const server = createServer((client) => {
      if (mode === "down") return client.destroy();
      const upstream = connect(port, host);
      linkSockets(client, upstream);
      linkSockets(upstream, client);
      client.pipe(upstream);
      upstream.on("data", (chunk) => mode === "up" && client.write(chunk));
    });
    await once(server.listen(0, host), "listening");
    addCleanup(() => server.close());
    return (server.address() as AddressInfo).port;
  }

  addCleanup(destroySockets);
  return {
    address: {
      host,
      ports: {
        ...ports,
        firestore: await forwardPort(ports.firestore),
        functions: await forwardPort(ports.functions),
        standIns: await forwardPort(ports.standIns),
      },
    },
    setMode(nextMode) {
      // A connection that lost bytes cannot continue.
      if (nextMode === "down" || mode === "dropResponses") destroySockets();
      mode = nextMode;
    },
  };
}
