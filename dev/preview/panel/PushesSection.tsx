import type { ReactElement } from 'react';

import type { PushPayload } from '@domain';

import type { PanelState, PhoneControls } from '../../browser/types';

import { Section } from './parts';

function describePush(payload: PushPayload): string {
  switch (payload.kind) {
    case 'approval_request':
      return `${payload.visitorName} is at the gate for ${payload.unitLabel}`;
    case 'high_severity_incident':
      return `Incident: ${payload.title}`;
    case 'panic_alert':
      return `Panic alert from ${payload.guardName}${payload.isResend ? ' (again)' : ''}`;
    case 'supervisor_alert':
      return `Entry to review: ${payload.visitorName}`;
    case 'visitor_arrival':
      return `${payload.visitorName} arrived for ${payload.unitLabel}`;
  }
}

interface PushesSectionProps {
  phone: PhoneControls;
  state: PanelState;
}

export function PushesSection({ phone, state }: PushesSectionProps): ReactElement {
  const { community, pushes } = state;
  const signedInUserId = phone.getSignedInUserId();

  function formatRecipients(userIds: string[]): string {
    return Object.values(community.logins)
      .filter(({ userId }) => userIds.includes(userId))
      .map(({ displayName }) => displayName)
      .join(', ');
  }

  return (
    <Section
      hint={
        pushes.length === 0
          ? 'None yet. Admit a visitor, and the host gets one.'
          : 'Sign in as the supervisor or admin to open theirs.'
      }
      title="Pushes sent"
    >
      {pushes.map(({ id, payload, userIds }) => (
        <div className="row" key={id}>
          <span>
            {describePush(payload)}
            <br />
            <small>To {formatRecipients(userIds)}</small>
          </span>
          {userIds.some((userId) => userId === signedInUserId) && (
            <button onClick={() => phone.receivePush(payload, true)}>Open</button>
          )}
        </div>
      ))}
    </Section>
  );
}
