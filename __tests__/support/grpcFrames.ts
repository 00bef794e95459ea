import type { Readable } from 'node:stream';
import type { Type } from 'protobufjs';

/** A gRPC frame starts with a compression flag and a 32-bit message length. */
const FRAME_HEADER_SIZE = 5;

export function encodeFrame(messageType: Type, fields: object): Buffer {
  const message = messageType.encode(fields).finish();
  const header = Buffer.alloc(FRAME_HEADER_SIZE);
  header.writeUInt32BE(message.length, 1);
  return Buffer.concat([header, message]);
}

export function decodeFrame(messageType: Type, frame: Buffer) {
  return messageType.decode(frame.subarray(FRAME_HEADER_SIZE)).toJSON();
}

function getFrameSize(bytes: Buffer): number {
  return bytes.length < FRAME_HEADER_SIZE ? Infinity : FRAME_HEADER_SIZE + bytes.readUInt32BE(1);
}

/** A valid frame is uncompressed and under 16 MiB, and its message starts with a field tag. */
function isCorrupt(bytes: Buffer): boolean {
  const hasMessage = getFrameSize(bytes) > FRAME_HEADER_SIZE;
  return bytes[0] > 0 || bytes[1] > 0 || (hasMessage && bytes[FRAME_HEADER_SIZE] === 0);
}

/** Makes `stream` emit `frame` for each complete gRPC frame, or `corrupt` when it cannot. */
export function emitFrames(stream: Readable): void {
  let unreadBytes = Buffer.alloc(0);
  stream.on('data', chunk => {
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    while (!isCorrupt(unreadBytes)) {
      if (getFrameSize(unreadBytes) > unreadBytes.length) {
        return;
      }
      const frame = unreadBytes.subarray(0, getFrameSize(unreadBytes));
      unreadBytes = unreadBytes.subarray(frame.length);
      stream.emit('frame', frame);
    }
    stream.emit('corrupt');
  });
}
