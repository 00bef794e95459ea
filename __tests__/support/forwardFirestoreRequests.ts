import type { Duplex, Readable } from 'node:stream';
import { clearTimeout, setTimeout } from 'node:timers';
import { parse } from 'protobufjs';
import { decodeFrame, emitFrames, encodeFrame } from './grpcFrames';

// The emulator has three races that Firestore itself does not, and this module handles each:
// 1. A listener added during a commit can miss that commit permanently. The devices of one test
//    file therefore send their commits and new listeners one at a time.
// 2. When a stream with listeners closes during any client's commit, that commit reports a failure
//    and the other listeners miss it. A stream therefore loses its listeners before it ends.
// 3. Concurrent commits can corrupt a Listen stream, after which the SDK waits for a minute
//    (firebase/firebase-tools#8654). Such a stream is cut, so that the SDK reopens it at once.

/** Outlasts any commit that was already notifying the removed listeners. No test waits for it. */
const END_LISTEN_DELAY_MS = 5000;
const RESPONSE_TIMEOUT_MS = 5000;
const FINAL_EVENTS = ['trailers', 'corrupt', 'close'];

// The fields of google.firestore.v1 that this module reads or writes.
const { root } = parse(`
  syntax = "proto3";
  message WriteRequest { repeated bytes writes = 3; }
  message Target { int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  enum TargetChangeType { NO_CHANGE = 0; ADD = 1; REMOVE = 2; CURRENT = 3; RESET = 4; }
  message TargetChange { TargetChangeType target_change_type = 1; repeated int32 target_ids = 2; }
  message ListenResponse { TargetChange target_change = 2; }
`);
const WriteRequest = root.lookupType('WriteRequest');
const ListenRequest = root.lookupType('ListenRequest');
const ListenResponse = root.lookupType('ListenResponse');

type FramePredicate = (frame: Buffer) => boolean;

let requestQueue: Promise<unknown> = Promise.resolve();

function enqueueTask(emulatorStream: Duplex, task: () => unknown) {
  requestQueue = requestQueue.then(() => emulatorStream.writable && task());
}

/** Every later request waits for this one's response. */
function waitForResponse(emulatorStream: Duplex, isResponse: FramePredicate = () => true) {
  return new Promise<void>(resolve => {
    const timer = setTimeout(stopWaiting, RESPONSE_TIMEOUT_MS).unref();
    const checkFrame = (frame: Buffer) => isResponse(frame) && stopWaiting();
    emulatorStream.on('frame', checkFrame);
    FINAL_EVENTS.forEach(eventName => emulatorStream.on(eventName, stopWaiting));

    function stopWaiting() {
      clearTimeout(timer);
      emulatorStream.off('frame', checkFrame);
      FINAL_EVENTS.forEach(eventName => emulatorStream.off(eventName, stopWaiting));
      resolve();
    }
  });
}

function isTargetSettled(frame: Buffer, targetId: number): boolean {
  try {
    const { targetChangeType, targetIds } = decodeFrame(ListenResponse, frame).targetChange ?? {};
    return ['CURRENT', 'REMOVE'].includes(targetChangeType) && targetIds.includes(targetId);
  } catch {
    // The SDK cannot decode this frame either, and reopens the stream.
    return true;
  }
}

function forwardListenRequests(deviceStream: Readable, emulatorStream: Duplex) {
  const databasesByTargetId = new Map<number, string>();

  async function forwardFrame(frame: Buffer) {
    const { database, addTarget, removeTarget } = decodeFrame(ListenRequest, frame);
    emulatorStream.write(frame);
    if (addTarget) {
      databasesByTargetId.set(addTarget.targetId, database);
      await waitForResponse(emulatorStream, response =>
        isTargetSettled(response, addTarget.targetId),
      );
    } else {
      databasesByTargetId.delete(removeTarget);
    }
  }

  function releaseStream() {
    for (const [removeTarget, database] of databasesByTargetId) {
      emulatorStream.write(encodeFrame(ListenRequest, { database, removeTarget }));
    }
    setTimeout(() => emulatorStream.end(), END_LISTEN_DELAY_MS).unref();
  }

  emulatorStream.on('corrupt', () => deviceStream.destroy());
  deviceStream.on('frame', frame =>
    enqueueTask(emulatorStream, () => deviceStream.destroyed || forwardFrame(frame)),
  );
  deviceStream.on('end', () => deviceStream.destroy());
  deviceStream.on('close', () => enqueueTask(emulatorStream, releaseStream));
}

function forwardWriteRequests(deviceStream: Readable, emulatorStream: Duplex) {
  deviceStream.on('frame', frame =>
    enqueueTask(emulatorStream, async () => {
      emulatorStream.write(frame);
      if ('writes' in decodeFrame(WriteRequest, frame)) {
        await waitForResponse(emulatorStream);
      }
    }),
  );
  deviceStream.on('end', () => deviceStream.destroy());
  deviceStream.on('close', () => enqueueTask(emulatorStream, () => emulatorStream.end()));
}

/** For a call with one request, such as a transaction's read or commit. */
function forwardSingleRequest(deviceStream: Readable, emulatorStream: Duplex) {
  deviceStream.on('frame', frame =>
    enqueueTask(emulatorStream, () => {
      emulatorStream.end(frame);
      return waitForResponse(emulatorStream);
    }),
  );
  deviceStream.on('close', () => enqueueTask(emulatorStream, () => emulatorStream.end()));
}

/** Forwards the requests of the gRPC call at `path`. The caller forwards the responses. */
export function forwardFirestoreRequests(
  path: string | undefined,
  deviceStream: Readable,
  emulatorStream: Duplex,
): void {
  emitFrames(deviceStream);
  emitFrames(emulatorStream);
  if (path?.endsWith('/Listen')) {
    forwardListenRequests(deviceStream, emulatorStream);
  } else if (path?.endsWith('/Write')) {
    forwardWriteRequests(deviceStream, emulatorStream);
  } else {
    forwardSingleRequest(deviceStream, emulatorStream);
  }
}
