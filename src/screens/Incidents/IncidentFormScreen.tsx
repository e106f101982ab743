import type { ReactElement } from 'react';

import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';

import { spacing } from '@/assets/theme';
import { ActionBar, Button, ConfirmSheet, FooterNotice, Notice, StackScreen } from '@/components';
import { GpsStatusRow, IncidentFields } from '@/components/organisms/incidents';
import { useOpenSettings, useStoreSelector } from '@/hooks/app';
import { useHasIncidentDraft, useIncidentForm } from '@/hooks/incidents';
import { PhotoField } from '@/screens/Photos';
import { selectIsOffline } from '@/store';
import { MAX_INCIDENT_PHOTOS } from '@domain';

export function IncidentFormScreen({ navigation }: StackRouteProps<'IncidentForm'>): ReactElement {
  const { t } = useTranslation('incidents');
  const { control, discardForm, gps, hasErrors, hasStorageFailed, isDraftRestored, submitForm } =
    useIncidentForm(() => navigation.isFocused() && navigation.goBack());
  const { field: photos } = useController({ control, name: 'photoKeys' });
  const coordinates = useWatch({ control, name: 'coordinates' });
  const openSettings = useOpenSettings();
  const hasDraft = useHasIncidentDraft();
  const isOffline = useStoreSelector(selectIsOffline);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const offlineText = isOffline ? t('form.offline') : undefined;
  const discardAction = { label: t('draft.discard'), onPress: () => setIsConfirmingDiscard(true) };

  return (
    <StackScreen
      contentStyle={styles.content}
      footer={
        <>
          {hasStorageFailed && (
            <FooterNotice
              message={t('form.storageFailedMessage')}
              title={t('form.storageFailedTitle')}
            />
          )}
          <ActionBar reason={hasErrors ? t('form.hasErrors') : offlineText}>
            <Button label={t('form.save')} onPress={submitForm} />
          </ActionBar>
        </>
      }
      onBack={navigation.goBack}
      title={t('form.heading')}
    >
      {isDraftRestored && (
        <Notice action={discardAction} icon={FilePen} message={t('draft.restored')} />
      )}
      <IncidentFields
        control={control}
        gpsStatus={
          <GpsStatusRow
            coordinates={coordinates}
            onLocate={gps.requestPosition}
            onOpenSettings={openSettings}
            state={gps.state}
          />
        }
        photoField={
          <PhotoField
            maxCount={MAX_INCIDENT_PHOTOS}
            onChange={photos.onChange}
            photoKeys={photos.value}
          />
        }
      />
      {hasDraft && !isDraftRestored && (
        <Button {...discardAction} icon={Trash} size="medium" variant="dangerOutline" />
      )}
      <ConfirmSheet
        cancelLabel={t('draft.keep')}
        confirmLabel={t('draft.discardConfirm')}
        isDestructive
        isVisible={isConfirmingDiscard}
        message={t('draft.discardMessage')}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          discardForm();
        }}
        title={t('draft.discardTitle')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
