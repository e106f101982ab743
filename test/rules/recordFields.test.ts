import {
  createSearchTokens,
  DENIAL_REASONS,
  INCIDENT_CATEGORIES,
  INCIDENT_SEVERITIES,
  MAX_COMPANIONS,
  MAX_DESCRIPTION_LENGTH,
  MAX_INCIDENT_PHOTOS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SEARCH_TOKENS,
  PASS_TYPES,
} from '@domain';

import { createPhotoKey, getCreateDecision, SHIFT_FIGURES } from './clientRecords';
import { IDENTITIES, OTHER_SITE_ID } from './identities';
import { createClient, setUpRulesEnvironment } from './rulesEnvironment';

const DOCUMENT_ID_VALUES = {
  invalid: ['', 'sites/site-b', 'a'.repeat(129), 7],
  valid: ['a'.repeat(128)],
};
const SERVER_ONLY_TEXT = { invalid: ['text'], valid: [] };

const FIELD_VALUES = {
  accessEvents: {
    approval: { invalid: ['pass'], valid: [] },
    companions: { invalid: [-1, MAX_COMPANIONS + 1, 1.5, '2'], valid: [0, MAX_COMPANIONS] },
    movement: { invalid: ['entry', 'exit'], valid: [] },
    note: getTextValues(MAX_NOTE_LENGTH),
    passId: DOCUMENT_ID_VALUES,
    passType: { invalid: ['weekly'], valid: PASS_TYPES },
    plate: { invalid: ['A', 'A'.repeat(11), 1234, null], valid: ['A1', '𠀀'.repeat(10)] },
    reason: { invalid: ['unknown'], valid: DENIAL_REASONS },
    searchTokens: {
      invalid: ['ana', [{}], Array(MAX_SEARCH_TOKENS + 1).fill('a'), ['a'.repeat(20_000)]],
      valid: [Array(MAX_SEARCH_TOKENS).fill('𠀀'.repeat(12))],
    },
    unitId: DOCUMENT_ID_VALUES,
    unitLabel: getTextValues(MAX_NAME_LENGTH),
    verifiedOffline: { invalid: ['true'], valid: [true, false] },
    visitId: SERVER_ONLY_TEXT,
    visitorName: getTextValues(MAX_NAME_LENGTH),
  },
  handoverNotes: {
    figures: {
      invalid: [
        'none',
        { ...SHIFT_FIGURES, extraCount: 1 },
        { ...SHIFT_FIGURES, entryCount: undefined },
        ...Object.keys(SHIFT_FIGURES).map((field) => ({ ...SHIFT_FIGURES, [field]: -1 })),
      ],
      valid: [],
    },
    note: getTextValues(MAX_NOTE_LENGTH),
    readBy: { invalid: [['another-guard'], ''], valid: [] },
  },
  incidents: {
    category: { invalid: ['fire'], valid: INCIDENT_CATEGORIES },
    description: getTextValues(MAX_DESCRIPTION_LENGTH),
    locationText: getTextValues(MAX_NAME_LENGTH),
    photoKeys: { invalid: ['', {}, [7]], valid: [] },
    resolutionNote: SERVER_ONLY_TEXT,
    severity: { invalid: ['critical'], valid: INCIDENT_SEVERITIES },
    status: { invalid: ['in_progress', 'resolved', 'closed'], valid: [] },
    statusHistory: { invalid: [[{ status: 'closed' }]], valid: [] },
    title: {
      invalid: ['', ...getTextValues(MAX_NAME_LENGTH).invalid],
      valid: ['a'.repeat(MAX_NAME_LENGTH)],
    },
    updatedAt: { invalid: ['2027-01-15'], valid: [] },
  },
  panicAlerts: {
    ackBy: SERVER_ONLY_TEXT,
    reachedCount: { invalid: [2], valid: [] },
    resentAt: { invalid: [Date.now()], valid: [] },
    state: { invalid: ['acknowledged', 'resolved'], valid: [] },
  },
};

let guard;

function getTextValues(maxLength) {
  return {
    invalid: ['a'.repeat(maxLength + 1), ['text'], null],
    valid: ['', '李'.repeat(maxLength), '😀'.repeat(maxLength / 2)],
  };
}

function formatValue(value) {
  const text = JSON.stringify(value);
  return text.length > 120 ? `${text.slice(0, 6)}… of length ${value.length}` : text;
}

function createPhotoKeys(photoCount) {
  return Array.from({ length: photoCount }, () => createPhotoKey(guard.userId));
}

setUpRulesEnvironment();

beforeAll(async () => {
  guard = await createClient(IDENTITIES.guard);
});

describe.each(Object.entries(FIELD_VALUES))('a new document in %s', (name, fields) => {
  const cases = Object.entries(fields).flatMap(([field, { invalid, valid }]) => [
    ...valid.map((value) => ['allowed', field, formatValue(value), value]),
    ...invalid.map((value) => ['denied', field, formatValue(value), value]),
  ]);

  it.each(cases)('is %s with %s %s', async (expected, field, _, value) => {
    expect(await getCreateDecision(guard, name, { [field]: value })).toBe(expected);
  });
});

describe.each(['incidents', 'panicAlerts'])('a new document in %s', (name) => {
  it.each([
    ['allowed', { lat: 19.43, lng: -99.13 }],
    ['allowed', { lat: 90, lng: 180 }],
    ['allowed', { lat: -90, lng: -180 }],
    ['denied', { lat: 90.1, lng: 0 }],
    ['denied', { lat: -90.1, lng: 0 }],
    ['denied', { lat: 0, lng: 180.1 }],
    ['denied', { lat: 0, lng: -180.1 }],
    ['denied', { lat: '19.43', lng: '-99.13' }],
    ['denied', { lat: 19.43 }],
    ['denied', { lng: -99.13 }],
  ])('is %s with the coordinates %j', async (expected, coordinates) => {
    expect(await getCreateDecision(guard, name, coordinates)).toBe(expected);
  });
});

describe('a denied event', () => {
  it('is allowed with every optional field', async () => {
    const visitor = { plate: 'ABC-1234', unitLabel: 'B-204', visitorName: 'Inés de la Peña' };
    const overrides = {
      ...visitor,
      companions: 2,
      note: 'No identification',
      passId: 'pass-1',
      passType: 'single',
      photoKey: createPhotoKey(guard.userId),
      searchTokens: createSearchTokens(visitor),
      unitId: 'unit-1',
      verifiedOffline: true,
    };

    expect(await getCreateDecision(guard, 'accessEvents', overrides)).toBe('allowed');
  });

  it.each([
    ['of another user', () => createPhotoKey('another-guard')],
    ['of another site', (userId) => createPhotoKey(userId, OTHER_SITE_ID)],
    ['with a prefix', (userId) => `other/${createPhotoKey(userId)}`],
    ['with a parent directory segment', (userId) => createPhotoKey(`${userId}/../another-guard`)],
  ])('is denied with a photoKey %s', async (_, getPhotoKey) => {
    const photoKey = getPhotoKey(guard.userId);

    expect(await getCreateDecision(guard, 'accessEvents', { photoKey })).toBe('denied');
  });
});

describe('an incident', () => {
  const photoIndexes = [...Array(MAX_INCIDENT_PHOTOS).keys()];

  it('is allowed with every optional field and MAX_INCIDENT_PHOTOS photos', async () => {
    const photoKeys = createPhotoKeys(MAX_INCIDENT_PHOTOS);
    const overrides = { lat: 19.43, lng: -99.13, locationText: 'North gate', photoKeys };

    expect(await getCreateDecision(guard, 'incidents', overrides)).toBe('allowed');
  });

  it('is denied with more than MAX_INCIDENT_PHOTOS photos', async () => {
    const photoKeys = createPhotoKeys(MAX_INCIDENT_PHOTOS + 1);

    expect(await getCreateDecision(guard, 'incidents', { photoKeys })).toBe('denied');
  });

  it.each(photoIndexes)('is denied with a photo of another user at index %d', async (index) => {
    const photoKeys = [...createPhotoKeys(index), createPhotoKey('another-guard')];

    expect(await getCreateDecision(guard, 'incidents', { photoKeys })).toBe('denied');
  });
});
