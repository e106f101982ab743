import type { ReactElement } from 'react';

import type { Community, LoginName } from '../../seed/types';

import { CopyButton, Row, Section } from './parts';

const LISTED_LOGINS: [LoginName, string][] = [
  ['guard', 'Guard'],
  ['secondGuard', 'Second guard'],
  ['supervisor', 'Supervisor'],
  ['admin', 'Admin'],
  ['noSite', 'No site'],
];

export function LoginsSection({ logins }: Pick<Community, 'logins'>): ReactElement {
  return (
    <Section hint="Click to copy, then paste on the phone." title="Sign in">
      {LISTED_LOGINS.map(([name, label]) => (
        <Row key={name} label={label}>
          <CopyButton text={logins[name].email} />
        </Row>
      ))}
      <Row detail="for all" label="Password">
        <CopyButton text={logins.guard.password} />
      </Row>
    </Section>
  );
}
