import { selectIncidentUploadStates } from '../selectors/incidents';

const INCIDENT_ID = 'incident-1';

function createIncidentItem(lastError?) {
  return { id: INCIDENT_ID, kind: 'incident', lastError };
}

function createPhotoItem(lastError?) {
  return { kind: 'photo', lastError, payload: { parentId: INCIDENT_ID } };
}

test.each([
  ['no item', [], undefined],
  ['a queued incident with a photo', [createIncidentItem(), createPhotoItem()], 'pending'],
  ['a refused incident with a photo', [createIncidentItem('refused'), createPhotoItem()], 'failed'],
  ['a photo that is being retried', [createPhotoItem('transient')], 'photos_pending'],
  ['a failed and a queued photo', [createPhotoItem('refused'), createPhotoItem()], 'photos_failed'],
])('selectIncidentUploadStates describes %s', (_name, items, expectedState) => {
  const uploadStates = selectIncidentUploadStates({ outbox: { items } } as never);

  expect(uploadStates.get(INCIDENT_ID)).toBe(expectedState);
});
