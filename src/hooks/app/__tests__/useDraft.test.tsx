import { renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/context/RuntimeContext';
import { createStore, saveOutboxItems, startSession } from '@/store';
import { createPhotoItems } from '@/sync/records/createPhotoItems';

import { createEntryItem, SESSION_USER } from '../../../../test/support/records';
import { useDraft } from '../useDraft';

test('discardDraft keeps a photo that is queued for upload', () => {
  const runtime = { photos: { deletePhoto: jest.fn() }, store: createStore() };
  runtime.store.dispatch(startSession(SESSION_USER));
  runtime.store.dispatch(saveOutboxItems(createPhotoItems(createEntryItem(), ['queued.jpg'])));
  const { result } = renderHook(() => useDraft('manualEntry'), {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  result.current.saveValues({}, ['queued.jpg', 'unused.jpg']);

  result.current.discardDraft();

  expect(runtime.photos.deletePhoto.mock.calls).toEqual([['unused.jpg']]);
});
