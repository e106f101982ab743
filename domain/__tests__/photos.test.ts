import { formatPhotoKey, parsePhotoKey } from '../photos';

const PHOTO_ID = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
const PARTS = { photoId: PHOTO_ID, siteId: 'site-1', userId: 'guard-1' };

describe('formatPhotoKey', () => {
  it('joins the site, user and photo ids', () => {
    expect(formatPhotoKey(PARTS)).toBe(`site-1/guard-1/${PHOTO_ID}.jpg`);
  });
});

describe('parsePhotoKey', () => {
  it('inverts formatPhotoKey', () => {
    expect(parsePhotoKey(formatPhotoKey(PARTS))).toEqual(PARTS);
  });

  it.each([
    ['a missing segment', `site-1/${PHOTO_ID}.jpg`],
    ['an extra segment', `site-1/guard-1/other/${PHOTO_ID}.jpg`],
    ['a parent directory segment', `site-1/../${PHOTO_ID}.jpg`],
    ['another extension', `site-1/guard-1/${PHOTO_ID}.png`],
    ['a photo id that is not a uuid', 'site-1/guard-1/photo.jpg'],
  ])('returns null for %s', (_, photoKey) => {
    expect(parsePhotoKey(photoKey)).toBeNull();
  });
});
