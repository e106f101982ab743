import { hasSupervisorRights, isRole } from '../roles';

describe('isRole', () => {
  it.each(['guard', 'supervisor', 'admin'])('accepts %s', (value) => {
    expect(isRole(value)).toBe(true);
  });

  it.each([['resident'], ['Admin'], [''], [undefined], [['admin']]])('rejects %j', (value) => {
    expect(isRole(value)).toBe(false);
  });
});

describe('hasSupervisorRights', () => {
  it.each([
    ['guard', false],
    ['supervisor', true],
    ['admin', true],
  ])('for %s is %s', (role, expected) => {
    expect(hasSupervisorRights(role)).toBe(expected);
  });
});
