import { admissionSchema } from '../admission/admissionSchema';
import { passInputSchema } from '../operations/issuePass';
import { parseInput } from '../schemas';

const ENTRY = {
  approval: 'host',
  companions: 0,
  entryAt: 1000,
  id: 'visit-1',
  unitId: 'unit-1',
  unitLabel: 'A-101',
  verifiedOffline: false,
  visitorName: 'Laura Mendez',
};

function parseEntry(fields) {
  return parseInput(admissionSchema, { entry: { ...ENTRY, ...fields }, mode: 'record' }).entry;
}

describe('admissionSchema', () => {
  test.each([
    ['companions', { companions: 21 }],
    ['companions', { companions: 1.5 }],
    ['entryAt', { entryAt: 1e18 }],
    ['id', { id: 'visits/visit-1' }],
    ['id', { id: '__reserved__' }],
    ['plate', { plate: 'A' }],
    ['visitorName', { visitorName: '   ' }],
    ['visitorName', { visitorName: 'x'.repeat(121) }],
    ['photoKey', { photoKey: '../photo.jpg' }],
    ['overrideNote', { approval: 'override', overrideNote: ' ' }],
    ['code', { approval: 'pass', passId: 'pass-1' }],
    ['passId', { approval: 'pass', code: 'ABCDEFGH' }],
    ['entryGuardId', { entryGuardId: 'guard-2' }],
  ])('names %s when it refuses %j', (field, fields) => {
    expect(() => parseEntry(fields)).toThrow(field);
  });

  test.each([
    ['plate', ' abc 123 ', 'ABC123'],
    ['plate', '', undefined],
    ['plate', null, undefined],
    ['visitorName', ' Inés ', 'Inés'],
    ['entryAt', 1000.7, 1000],
  ])('reads %s %j as %j', (field, value, expected) => {
    expect(parseEntry({ [field]: value })[field]).toBe(expected);
  });
});

describe('parseInput', () => {
  test.each([
    [{ companions: 21 }, /^entry\.companions: .*\(value 21\)$/],
    [{ id: 'a/b' }, /^entry\.id: .*\(value "a\/b"\)$/],
  ])('reports the invalid value in %j', (fields, expectedMessage) => {
    expect(() => parseEntry(fields)).toThrow(expectedMessage);
  });

  test('reports only the length of an oversized value', () => {
    expect(() => parseEntry({ visitorName: 'x'.repeat(121) })).toThrow('(value of length 121)');
  });
});

describe('passInputSchema', () => {
  test.each([
    ['validTo: is required', { type: 'temporary', validFrom: 1 }],
    ['validFrom: is required', { type: 'temporary', validTo: 1 }],
    ['validTo: must not be earlier', { type: 'temporary', validFrom: 2, validTo: 1 }],
    ['validTo: must be absent', { type: 'permanent', validTo: 1 }],
  ])('reports "%s" for %j', (message, fields) => {
    const input = { unitId: 'unit-1', visitorName: 'Ana', ...fields };

    expect(() => parseInput(passInputSchema, input)).toThrow(message);
  });
});
