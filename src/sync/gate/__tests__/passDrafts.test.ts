import { createStore, saveDraft, saveOutboxItems, startSession } from '@/store';

import { createEntryItem, createPassRecord, SESSION_USER } from '../../../../test/support/records';
import { createPhotoItems } from '../../records/createPhotoItems';
import { discardStalePassDrafts, getPassDraftKey, PASS_DRAFT_LIFETIME_MS } from '../passDrafts';

const pass = createPassRecord();

function createServices({ ageMs, draftKey = getPassDraftKey(pass.id) }) {
  const store = createStore();
  const draft = { photoKeys: ['photo-1'], values: { savedAt: Date.now() - ageMs } };
  store.dispatch(startSession(SESSION_USER));
  store.dispatch(saveDraft({ draft, draftKey }));
  return { clock: { getNowMs: Date.now }, photos: { deletePhoto: jest.fn() }, store };
}

test.each([
  ['a recent draft', { ageMs: 1000 }],
  ["another feature's old draft", { ageMs: 2 * PASS_DRAFT_LIFETIME_MS, draftKey: 'incident' }],
])('keeps %s', (_name, options) => {
  const services = createServices(options);

  discardStalePassDrafts(services);

  expect(Object.keys(services.store.getState().drafts)).toHaveLength(1);
});

test('discards an old draft with its photo', () => {
  const services = createServices({ ageMs: PASS_DRAFT_LIFETIME_MS + 1 });

  discardStalePassDrafts(services);

  expect(services.store.getState().drafts).toEqual({});
  expect(services.photos.deletePhoto).toHaveBeenCalledWith('photo-1');
});

test('discards the draft of an admitted visitor and keeps the photo that awaits upload', () => {
  const services = createServices({ ageMs: 1000 });
  const item = createEntryItem(pass);
  services.store.dispatch(saveOutboxItems([item, ...createPhotoItems(item, ['photo-1'])]));

  discardStalePassDrafts(services);

  expect(services.store.getState().drafts).toEqual({});
  expect(services.photos.deletePhoto).not.toHaveBeenCalled();
});
