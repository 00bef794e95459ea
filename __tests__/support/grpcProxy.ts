import { once } from 'node:events';
import {
  connect,
  constants,
  createServer,
  type IncomingHttpHeaders,
  type ServerHttp2Session,
  type ServerHttp2Stream,
} from 'node:http2';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings';
import { forwardFirestoreRequests } from './forwardFirestoreRequests';
import type { NetworkProxy, ProxyMode } from './networkProxy';

/** Firestore treats a cancelled call like a lost connection. */
function cancelStream(stream: ServerHttp2Stream) {
  stream.close(constants.NGHTTP2_CANCEL);
}

/** Starts a proxy in front of the Firestore emulator, which cuts calls on the device's side only. */
export async function startGrpcProxy(targetPort: number): Promise<NetworkProxy> {
  const openStreams = new Map<ServerHttp2Stream, IncomingHttpHeaders>();
  const deviceSessions: ServerHttp2Session[] = [];
  let targetSession: ReturnType<typeof connect> | undefined;
  let mode: ProxyMode = 'forward';

  function forwardStream(headers: IncomingHttpHeaders, stream: ServerHttp2Stream) {
    // A session's error also reaches each of its streams, which is where it is handled.
    targetSession ??= connect(`http://${LOOPBACK_HOST}:${targetPort}`).on('error', () => {});
    const targetStream = targetSession.request(headers);
    let trailers: IncomingHttpHeaders = {};
    targetStream.on('error', () => cancelStream(stream));
    targetStream.on('trailers', receivedTrailers => (trailers = receivedTrailers));
    targetStream.on('response', responseHeaders => {
      if (stream.closed) {
        return;
      }
      if ('grpc-status' in responseHeaders) {
        stream.respond(responseHeaders, { endStream: true });
      } else {
        stream.respond(responseHeaders, { waitForTrailers: true });
        targetStream.pipe(stream);
      }
    });
    stream.on('wantTrailers', () => stream.sendTrailers(trailers));
    stream.on('close', () => targetStream.unpipe().resume());
    forwardFirestoreRequests(headers[':path'], stream, targetStream);
  }

  function closeStreams() {
    [...openStreams.keys()].forEach(cancelStream);
    openStreams.clear();
  }

  const server = createServer().on('stream', (stream: ServerHttp2Stream, headers) => {
    openStreams.set(stream, headers);
    stream.on('error', () => stream.destroy());
    stream.on('close', () => openStreams.delete(stream));
    if (mode === 'forward') {
      forwardStream(headers, stream);
    } else if (mode === 'reset') {
      closeStreams();
    }
  });
  server.on('session', session => deviceSessions.push(session));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    setMode(nextMode) {
      if (nextMode !== 'forward') {
        closeStreams();
      } else if (mode === 'stall') {
        openStreams.forEach(forwardStream);
      }
      mode = nextMode;
    },
    close() {
      mode = 'reset';
      server.close();
      closeStreams();
      // `server.close` leaves them open, which would keep Jest running.
      deviceSessions.forEach(session => session.destroy());
      targetSession?.unref();
      targetSession?.close();
    },
  };
}
