import type { Readable } from 'node:stream';

// A compression flag, and the length of the message as a 32-bit integer.
const PREFIX_LENGTH = 5;

// Protocol Buffers tags of google.firestore.v1.ListenResponse and TargetChange.
const TARGET_CHANGE_TAG = 0x12;
const CHANGE_TYPE_TAG = 0x08;
const VARINT_CONTINUATION_BIT = 0x80;

const TARGET_CHANGE_TYPES = ['NO_CHANGE', 'ADD', 'REMOVE', 'CURRENT', 'RESET'] as const;
type TargetChangeType = (typeof TARGET_CHANGE_TYPES)[number];

/** Calls `onMessage` with each complete message of `stream`, including its prefix. */
export function readGrpcMessages(stream: Readable, onMessage: (message: Buffer) => void): void {
  let pending: Buffer = Buffer.alloc(0);
  const getMessageLength = (): number =>
    pending.length < PREFIX_LENGTH ? Infinity : PREFIX_LENGTH + pending.readUInt32BE(1);

  stream.on('data', (chunk: Buffer) => {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= getMessageLength()) {
      const message = pending.subarray(0, getMessageLength());
      pending = pending.subarray(message.length);
      onMessage(message);
    }
  });
}

/** Returns undefined when the ListenResponse in `message` is not a target change. */
export function getTargetChangeType(message: Buffer): TargetChangeType | undefined {
  const response = message.subarray(PREFIX_LENGTH);
  if (response[0] !== TARGET_CHANGE_TAG) {
    return undefined;
  }
  const lengthEndIndex = response.findIndex(
    (byte, index) => index > 0 && byte < VARINT_CONTINUATION_BIT,
  );
  const [firstTag, typeIndex = 0] = response.subarray(lengthEndIndex + 1);
  // The encoding omits the default value.
  return firstTag === CHANGE_TYPE_TAG ? TARGET_CHANGE_TYPES[typeIndex] : 'NO_CHANGE';
}
