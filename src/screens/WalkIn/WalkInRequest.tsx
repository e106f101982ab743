import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenWalkIn } from '@/store/selectors/walkIns';

import { sizes } from '@/assets/theme';
import { Button, ConfirmSheet, IconLine, Notice, StackScreen } from '@/components';
import { DenySheet } from '@/components/organisms/gate';
import {
  ExpectedPassNotice,
  OverrideSheet,
  VisitorRow,
  WalkInStatus,
} from '@/components/organisms/walkIn';
import { WatchlistWarning } from '@/components/organisms/watchlist';
import { useAdmissionChecks, useWalkInActions, useWalkInStatus } from '@/hooks/walkIn';
import { PhotoField, PhotoThumbnail } from '@/screens/Photos';

import { HostActions } from './HostActions';
import { WalkInFooter } from './WalkInFooter';

interface WalkInRequestProps {
  onBack: () => void;
  walkIn: OpenWalkIn;
}

export function WalkInRequest({ onBack, walkIn }: WalkInRequestProps): ReactElement {
  const { t } = useTranslation(['walkIn', 'gate']);
  const { detail, isOffline, state } = useWalkInStatus(walkIn);
  const checks = useAdmissionChecks(walkIn);
  const actions = useWalkInActions(walkIn);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'deny' | 'override'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { expectedPass } = checks;

  return (
    <StackScreen
      footer={
        <WalkInFooter
          actions={actions}
          disabledReason={checks.disabledReason}
          onDeny={() => setOpenSheet('deny')}
          onOverride={() => setOpenSheet('override')}
          state={state}
        />
      }
      onBack={onBack}
      title={t('title')}
    >
      <WalkInStatus detail={detail} state={state} />
      {isOffline && state === 'awaiting' && (
        <Notice icon={CloudOff} message={t('offlineWait')} tone="warning" />
      )}
      <VisitorRow
        leading={
          walkIn.photoKey && <PhotoThumbnail photoKey={walkIn.photoKey} size={sizes.touchTarget} />
        }
        visitor={walkIn}
      />
      {walkIn.isDeclineRecorded && <IconLine icon={History} text={t('gate:denial.recorded')} />}
      {expectedPass && <ExpectedPassNotice {...expectedPass} />}
      <WatchlistWarning
        matches={checks.watchlistMatches}
        note={walkIn.watchlistNote}
        onChangeNote={(watchlistNote) => actions.updateVisitor({ watchlistNote })}
      />
      {checks.isPhotoMissing && (
        <PhotoField
          isRequired
          onChange={([photoKey]) => actions.updateVisitor({ photoKey })}
          photoKeys={[]}
        />
      )}
      {state !== 'approved' && <HostActions actions={actions} state={state} />}
      {state !== 'declined' && (
        <Button
          label={t('actions.cancelRequest')}
          onPress={() => setOpenSheet('cancel')}
          size="compact"
          style={styles.cancel}
          variant="outline"
        />
      )}

      {/* An answer closes a sheet that it makes obsolete, so that the guard sees the answer. */}
      <OverrideSheet
        isDeclined={state === 'declined'}
        isVisible={openSheet === 'override' && state !== 'approved'}
        onClose={closeSheet}
        onOverride={actions.admitByOverride}
      />
      <DenySheet
        isVisible={openSheet === 'deny' && state !== 'declined'}
        onClose={closeSheet}
        onDeny={actions.denyEntry}
      />
      <ConfirmSheet
        cancelLabel={t('cancel.keep')}
        confirmLabel={t('actions.cancelRequest')}
        isDestructive
        isVisible={openSheet === 'cancel' && state !== 'declined'}
        message={t('cancel.message')}
        onClose={closeSheet}
        onConfirm={actions.cancelRequest}
        title={t('cancel.title')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'center', marginTop: 'auto' } });
