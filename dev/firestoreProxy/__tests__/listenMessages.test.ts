import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { readMessages } from '../listenMessages';

test('reads messages whose boundaries differ from those of the chunks', async () => {
  const chunks = ['000000', '0002aa', 'bb0000000001cc'].map((hex) => Buffer.from(hex, 'hex'));
  const stream = Readable.from(chunks);
  const messages = [];

  readMessages(stream, (message) => messages.push(message.toString('hex')));
  await finished(stream);

  expect(messages).toEqual(['0000000002aabb', '0000000001cc']);
});
