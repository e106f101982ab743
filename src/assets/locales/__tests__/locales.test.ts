import * as domain from '@domain';

import { createI18n } from '..';
import { en } from '../en';
import { es } from '../es';

/** Maps each key path to the sorted placeholder names of its text. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return { [path]: [...node.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]).sort() };
  }
  const children = Object.entries(node).map(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
  return Object.assign({}, ...children);
}

test.each(Object.keys(en))('%s has the same keys and placeholders in Spanish', (namespace) => {
  expect(listPlaceholders(es[namespace])).toEqual(listPlaceholders(en[namespace]));
});

test.each([
  ['approvals', domain.APPROVALS],
  ['denialReasons', domain.DENIAL_REASONS],
  ['incidentCategories', domain.INCIDENT_CATEGORIES],
  ['incidentSeverities', domain.INCIDENT_SEVERITIES],
  ['incidentStatuses', domain.INCIDENT_STATUSES],
  ['movements', domain.MOVEMENTS],
  ['passTypes', domain.PASS_TYPES],
  ['roles', domain.ROLES],
  ['watchlistKinds', domain.WATCHLIST_KINDS],
])('common.%s names every enum value', (group, values) => {
  expect(Object.keys(en.common[group]).sort()).toEqual([...values].sort());
});

test('two instances keep separate languages', () => {
  const instances = [createI18n('en'), createI18n('es')];

  expect(instances.map(({ t }) => t('actions.cancel'))).toEqual(['Cancel', 'Cancelar']);
});

test('selects the plural form from count', () => {
  const { t } = createI18n('es');

  const texts = [1, 2].map((count) => t('visitor.companions', { count }));

  expect(texts).toEqual(['1 acompañante', '2 acompañantes']);
});

test.each(["O'Neil & <Sons>", '$t(actions.cancel)', '{{time}}', '$& $1'])(
  'interpolates %s as literal text',
  (date) => {
    const text = createI18n('en').t('time.dateAt', { date, time: '09:00' });

    expect(text).toBe(`on ${date} at 09:00`);
  },
);
