import type { Readable } from 'node:stream';

import { parse } from 'protobufjs';

// The fields of google.firestore.v1 that the proxy uses. Decoding skips the others.
const { root } = parse(`
  syntax = "proto3";
  message ListenRequest {
    string database = 1;
    Target add_target = 2;
    int32 remove_target = 3;
  }
  message Target {
    int32 target_id = 5;
  }
  message ListenResponse {
    TargetChange target_change = 2;
  }
  message TargetChange {
    enum Type { NO_CHANGE = 0; ADD = 1; REMOVE = 2; CURRENT = 3; RESET = 4; }
    Type type = 1;
    repeated int32 target_ids = 2;
  }
`);

// A compression flag, and the length of the message as a 32-bit integer.
const PREFIX_LENGTH = 5;

interface ListenRequest {
  addTarget?: { targetId: number } | null;
  database: string;
  /** 0 in a request that adds a target. */
  removeTarget: number;
}

interface ListenResponse {
  targetChange: {
    targetIds: number[];
    type: 'ADD' | 'CURRENT' | 'NO_CHANGE' | 'REMOVE' | 'RESET';
  } | null;
}

/** Calls `onMessage` with each complete gRPC message of `stream`, including its prefix. */
export function readMessages(stream: Readable, onMessage: (message: Buffer) => void): void {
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

function decodeMessage(typeName: string, message: Buffer): object {
  const type = root.lookupType(typeName);
  const fields = type.decode(message.subarray(PREFIX_LENGTH));
  return type.toObject(fields, { defaults: true, enums: String });
}

export function decodeRequest(message: Buffer): ListenRequest {
  return decodeMessage('ListenRequest', message) as ListenRequest;
}

export function decodeResponse(message: Buffer): ListenResponse {
  return decodeMessage('ListenResponse', message) as ListenResponse;
}

export function encodeRequest(request: ListenRequest): Buffer {
  const body = root.lookupType('ListenRequest').encode(request).finish();
  const prefix = Buffer.alloc(PREFIX_LENGTH);
  prefix.writeUInt32BE(body.length, 1);
  return Buffer.concat([prefix, body]);
}
