import type { ReactElement } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { ResultBanner, StackScreen } from '@/components';
import { PassCard } from '@/components/organisms/gate';
import { WatchlistWarning } from '@/components/organisms/watchlist';
import { useNowMs, useTimeFormatter } from '@/hooks/app';
import { usePassDecision, useResultBanner, useScan } from '@/hooks/gate';
import { isAdmissible } from '@/sync/gate/validationResult';

import { AdmissionFields } from './AdmissionFields';
import { DecisionBar } from './DecisionBar';
import { InsideNotice } from './InsideNotice';
import { RefusalBar } from './RefusalBar';
import { RefusalDetails } from './RefusalDetails';

export function PassResultScreen({
  navigation,
  route,
}: StackRouteProps<'PassResult'>): ReactElement {
  const { code, isTyped } = route.params;
  const { t } = useTranslation('gate');
  const { formatValidityWindow } = useTimeFormatter();
  const nowMs = useNowMs();
  const { denialState, phase, result, scan } = useScan(code);
  const { pass, status } = result;
  const banner = useResultBanner(result, code);
  const decision = usePassDecision(scan, pass);
  const note = useController({ control: decision.form.control, name: 'watchlistNote' }).field;
  const isRed = status === 'rejected' || status === 'unverified';

  return (
    <StackScreen
      footer={
        isRed ? (
          <RefusalBar
            onRetry={status === 'unverified' ? scan.retryValidation : undefined}
            pass={pass}
          />
        ) : (
          <DecisionBar canDecide={isAdmissible(result) && phase === 'open'} decision={decision} />
        )
      }
      onBack={navigation.goBack}
      title={t('pass.title')}
    >
      <ResultBanner {...banner} />
      {pass && <InsideNotice canAdmit={!isRed} newVisitId={scan.recordId} passId={pass.id} />}
      {pass && (
        <WatchlistWarning
          isListed={decision.needsWatchlistNote}
          matches={decision.watchlistMatches}
          note={note.value}
          onChangeNote={isRed ? undefined : note.onChange}
        />
      )}
      {pass && <PassCard pass={pass} validity={formatValidityWindow(pass, nowMs)} />}
      {pass && !isRed && <AdmissionFields decision={decision} suggestedPlate={pass.lastPlate} />}
      {isRed && (
        <RefusalDetails
          denialState={denialState}
          onRetryDenial={scan.recordRejection}
          result={result}
          typedCode={isTyped ? code : undefined}
        />
      )}
    </StackScreen>
  );
}
