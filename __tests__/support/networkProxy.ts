import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings';

/** `stall` accepts connections and forwards nothing until the mode is `forward` again. */
export type ProxyMode = 'forward' | 'reset' | 'stall';

export interface NetworkProxy {
  port: number;
  /** Any mode but `forward` also closes the open connections. */
  setMode(mode: ProxyMode): void;
  close(): void;
}

/** Starts a TCP proxy in front of an HTTP emulator, so that one device can lose its network. */
export async function startNetworkProxy(targetPort: number): Promise<NetworkProxy> {
  const openSockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardConnection(socket: Socket) {
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    targetSocket.on('error', () => socket.destroy());
    socket.on('close', () => targetSocket.destroy());
    socket.pipe(targetSocket).pipe(socket);
  }

  function closeConnections() {
    openSockets.forEach(socket => socket.destroy());
    openSockets.clear();
  }

  const server = createServer({ noDelay: true }, socket => {
    openSockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => openSockets.delete(socket));
    if (mode === 'forward') {
      forwardConnection(socket);
    } else if (mode === 'reset') {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode) {
      if (nextMode !== 'forward') {
        closeConnections();
      } else if (mode === 'stall') {
        openSockets.forEach(forwardConnection);
      }
      mode = nextMode;
    },
    close() {
      server.close();
      closeConnections();
    },
  };
}
