import { fromDocumentData, toDocumentData } from '../documents';
import { NOW_MS } from './fixtures';

function createTimestamp(instantMs) {
  return { toMillis: () => instantMs };
}

describe('toDocumentData', () => {
  it.each(['at', 'createdAt', 'validFrom', 'validTo'])('converts %s to a date', (field) => {
    expect(toDocumentData({ [field]: NOW_MS })).toEqual({ [field]: new Date(NOW_MS) });
  });

  it('keeps values that are not instants', () => {
    const record = { companions: 0, lat: 40.4, note: '', photoKeys: ['key'], requirePhoto: false };

    expect(toDocumentData(record)).toStrictEqual(record);
  });

  it('converts instants inside arrays', () => {
    expect(toDocumentData({ statusHistory: [{ at: NOW_MS }] })).toEqual({
      statusHistory: [{ at: new Date(NOW_MS) }],
    });
  });

  it('omits undefined fields at any depth', () => {
    const record = { figures: { exitCount: undefined }, plate: undefined };

    expect(toDocumentData(record)).toStrictEqual({ figures: {} });
  });

  it('keeps a class instance, such as a server timestamp sentinel', () => {
    class FieldValue {
      methodName = 'serverTimestamp';
    }
    const receivedAt = new FieldValue();

    expect(toDocumentData({ receivedAt }).receivedAt).toBe(receivedAt);
  });
});

describe('fromDocumentData', () => {
  it('rounds a timestamp down to whole milliseconds', () => {
    expect(fromDocumentData({ at: createTimestamp(NOW_MS + 0.9) })).toEqual({ at: NOW_MS });
  });

  it('converts timestamps inside arrays', () => {
    expect(fromDocumentData({ statusHistory: [{ at: createTimestamp(NOW_MS) }] })).toEqual({
      statusHistory: [{ at: NOW_MS }],
    });
  });

  it('omits searchTokens', () => {
    expect(fromDocumentData({ id: 'event-1', searchTokens: ['a'] })).toStrictEqual({
      id: 'event-1',
    });
  });

  it('keeps values that are not timestamps', () => {
    const data = { figures: { exitCount: 0 }, note: '', readBy: ['guard-1'] };

    expect(fromDocumentData(data)).toStrictEqual(data);
  });
});
