import type { Readable, Writable } from 'node:stream';
import { parse } from 'protobufjs';

/** A gRPC frame starts with a compression flag and a 32-bit message length. */
const FRAME_HEADER_SIZE = 5;

// The fields of google.firestore.v1.ListenRequest that identify a listener.
const ListenRequest = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
`).root.lookupType('ListenRequest');

function encodeFrame(request: object): Buffer {
  const message = ListenRequest.encode(request).finish();
  const header = Buffer.alloc(FRAME_HEADER_SIZE);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

function getFrameSize(bytes: Buffer): number {
  return bytes.length < FRAME_HEADER_SIZE ? Infinity : FRAME_HEADER_SIZE + bytes.readUInt32BE(1);
}

/** Forwards the requests of a Listen call, and removes its remaining targets when `source` closes. */
export function forwardListenRequests(source: Readable, destination: Writable): void {
  const databasesByTargetId = new Map<number, string>();
  let unreadBytes = Buffer.alloc(0);

  source.on('data', chunk => {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    while (getFrameSize(unreadBytes) <= unreadBytes.length) {
      const frame = unreadBytes.subarray(0, getFrameSize(unreadBytes));
      unreadBytes = unreadBytes.subarray(frame.length);
      const request = ListenRequest.decode(frame.subarray(FRAME_HEADER_SIZE)).toJSON();
      if (request.addTarget) {
        databasesByTargetId.set(request.addTarget.targetId, request.database);
      } else {
        databasesByTargetId.delete(request.removeTarget);
      }
      destination.write(frame);
    }
  });
  source.on('close', () => {
    for (const [removeTarget, database] of databasesByTargetId) {
      destination.write(encodeFrame({ database, removeTarget }));
    }
  });
}
