import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';

import type { PanelAction, PanelState, PhoneControls } from '../../browser/types';

import { formatPhonePath } from '../../browser/phoneParameters';
import { CodesSection } from './CodesSection';
import { LoginsSection } from './LoginsSection';
import { OtherUsersSection } from './OtherUsersSection';
import { PhoneSection } from './PhoneSection';
import { PushesSection } from './PushesSection';
import { usePanelState } from './usePanelState';
import { usePushDelivery } from './usePushDelivery';

interface WorkspaceProps {
  onAction: (action: PanelAction) => void;
  state: PanelState;
}

function Workspace({ onAction, state }: WorkspaceProps): ReactElement {
  const [phone, setPhone] = useState<PhoneControls>();
  const [restartCount, setRestartCount] = useState(0);
  usePushDelivery(state, phone);
  useEffect(
    () => phone?.updateSettings({ isConnected: !state.isOffline }),
    [phone, state.isOffline],
  );

  return (
    <main>
      <iframe
        className="phone"
        key={`${state.buildNumber}-${restartCount}`}
        onLoad={({ currentTarget }) => setPhone(currentTarget.contentWindow?.phone)}
        src={formatPhonePath({
          installationId: state.community.logins.guard.userId,
          ports: state.ports,
        })}
        title="Gatelight"
      />
      <aside>
        <header>
          <h1>Gatelight preview</h1>
          <p>
            The real app on the Firebase emulators. This panel simulates the phone and the people
            around it.
          </p>
        </header>
        {phone && (
          <div className="columns">
            <div>
              <LoginsSection logins={state.community.logins} />
              <CodesSection community={state.community} phone={phone} />
            </div>
            <div>
              <PhoneSection
                isOffline={state.isOffline}
                onAction={onAction}
                onRestart={() => setRestartCount(restartCount + 1)}
                phone={phone}
              />
              <OtherUsersSection onAction={onAction} state={state} />
              <PushesSection phone={phone} state={state} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}

export function PreviewPage(): ReactElement {
  const { errorMessage, isSending, sendAction, state } = usePanelState();
  return (
    <>
      {errorMessage && (
        <p className="error" role="alert">
          {errorMessage}
        </p>
      )}
      {isSending && (
        <p className="sending" role="status">
          Sending…
        </p>
      )}
      {state && <Workspace onAction={sendAction} state={state} />}
    </>
  );
}
