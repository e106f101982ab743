import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { getTargetChangeType, readGrpcMessages } from '../grpcMessages';

test('reads messages whose boundaries differ from those of the chunks', async () => {
  const chunks = ['000000', '0002aa', 'bb0000000001cc'].map((hex) => Buffer.from(hex, 'hex'));
  const stream = Readable.from(chunks);
  const messages = [];

  readGrpcMessages(stream, (message) => messages.push(message.toString('hex')));
  await finished(stream);

  expect(messages).toEqual(['0000000002aabb', '0000000001cc']);
});

// Each value is the beginning of a ListenResponse.
test.each([
  ['an added target', '120608011202ee07', 'ADD'],
  ['a removed target', '120608021202f407', 'REMOVE'],
  ['a removed target with a cause of over 127 bytes', '12900108021202f407', 'REMOVE'],
  ['a current target', '122108031202ee07220b', 'CURRENT'],
  ['a consistent snapshot', '121b220b0a0908c6e598', 'NO_CHANGE'],
  ['a changed document', '1ad2010acb010a577072', undefined],
])('gets the change type of %s', (_, responseHex, expected) => {
  expect(getTargetChangeType(Buffer.from(`0000000000${responseHex}`, 'hex'))).toBe(expected);
});
