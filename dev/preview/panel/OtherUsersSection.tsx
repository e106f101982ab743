import type { ReactElement } from 'react';

import type { PanelAction, PanelState } from '../../browser/types';

import { Row, Section } from './parts';

interface OtherUsersSectionProps {
  onAction: (action: PanelAction) => void;
  state: PanelState;
}

export function OtherUsersSection({ onAction, state }: OtherUsersSectionProps): ReactElement {
  const { activePanicAlerts, community, pendingApprovals } = state;
  return (
    <Section
      hint="Answer a walk-in as the resident, or a panic alert as the supervisor. They appear here."
      title="Other people"
    >
      {pendingApprovals.map(({ id: requestId, unitLabel, visitorName }) => (
        <Row detail={unitLabel} key={requestId} label={visitorName}>
          <button
            onClick={() => onAction({ decision: 'declined', requestId, type: 'respondToApproval' })}
          >
            Decline
          </button>
          <button
            className="primary"
            onClick={() => onAction({ decision: 'approved', requestId, type: 'respondToApproval' })}
          >
            Approve
          </button>
        </Row>
      ))}
      {activePanicAlerts.map(({ guardName, id: alertId, state: alertState }) => (
        <Row detail={guardName} key={alertId} label="Panic">
          <button onClick={() => onAction({ alertId, type: 'resolvePanic' })}>Resolve</button>
          <button
            className="primary"
            disabled={alertState !== 'sent'}
            onClick={() => onAction({ alertId, type: 'acknowledgePanic' })}
          >
            Acknowledge
          </button>
        </Row>
      ))}
      <div className="actions">
        <button className="danger" onClick={() => onAction({ type: 'raisePanic' })}>
          Raise a panic alert as {community.logins.secondGuard.displayName}
        </button>
      </div>
    </Section>
  );
}
