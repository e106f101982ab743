import type { ReactElement } from 'react';

import type { PhoneControls } from '../../browser/types';
import type { Community, PassName, SeededCode } from '../../seed/types';

import { CopyButton, Row, Section } from './parts';
import { QrButton } from './QrButton';
import { useHeldCode } from './useHeldCode';

const PASS_ORDER: PassName[] = [
  'single',
  'temporary',
  'permanent',
  'photoRequired',
  'inside',
  'watchlisted',
  'longName',
  'used',
  'expired',
  'notYetValid',
  'revoked',
];

interface CodesSectionProps {
  community: Community;
  phone: PhoneControls;
}

export function CodesSection({ community, phone }: CodesSectionProps): ReactElement {
  const isScannerActive = phone.device.scanner.isActive();
  const holdCode = useHeldCode(phone.device.scanner);

  function renderScanButton({ description, qrText }: SeededCode): ReactElement {
    return (
      <button
        aria-label={`Scan: ${description}`}
        className="primary"
        disabled={!isScannerActive}
        onClick={() => holdCode(qrText)}
      >
        Scan
      </button>
    );
  }

  return (
    <Section
      hint={
        isScannerActive
          ? 'Scan a pass, or enter its short code under Type code.'
          : 'Tap Scan on the phone first, to open the camera.'
      }
      title="Show a pass"
    >
      {PASS_ORDER.map((name) => community.passes[name]).map((pass) => (
        <Row detail={pass.visitorName} key={pass.passId} label={pass.description}>
          <CopyButton text={pass.shortCode} />
          <QrButton code={pass} />
          {renderScanButton(pass)}
        </Row>
      ))}
      {Object.values(community.invalidCodes).map((code) => (
        <Row key={code.qrText} label={code.description}>
          <QrButton code={code} />
          {renderScanButton(code)}
        </Row>
      ))}
    </Section>
  );
}
