import type { ReactElement } from 'react';

import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChoiceChips, FormTextField, Notice } from '@/components';
import { WATCHLIST_KIND_ICONS, WatchlistOfflineNotice } from '@/components/organisms/watchlist';
import { useWatchlistForm } from '@/hooks/watchlist';
import { WATCHLIST_KINDS } from '@domain';

interface AddEntrySheetProps {
  isOffline: boolean;
  onClose: () => void;
}

/** Closing it keeps the input in a draft. */
export function AddEntrySheet({ isOffline, onClose }: AddEntrySheetProps): ReactElement {
  const { t } = useTranslation(['watchlist', 'common']);
  const { control, failure, submitForm, validateReason, validateValue } = useWatchlistForm(onClose);
  const { field: kindField } = useController({ control, name: 'kind', rules: { deps: 'value' } });
  const kind = kindField.value;

  return (
    <BottomSheet
      footer={
        <>
          {isOffline && <WatchlistOfflineNotice />}
          {!isOffline && failure && <Notice message={t(`failures.${failure}`)} tone="danger" />}
          <Button isDisabled={isOffline} label={t('add.submit')} onPress={submitForm} />
        </>
      }
      isVisible
      onClose={onClose}
      title={t('add.open')}
    >
      <ChoiceChips
        label={t('add.kind')}
        onChange={kindField.onChange}
        options={WATCHLIST_KINDS.map((value) => ({
          icon: WATCHLIST_KIND_ICONS[value],
          label: t(`common:watchlistKinds.${value}`),
          value,
        }))}
        value={kind}
      />
      <FormTextField
        autoCapitalize={kind === 'plate' ? 'characters' : 'words'}
        autoCorrect={false}
        control={control}
        hint={t(`add.${kind}Hint`)}
        label={t(`add.${kind}`)}
        name="value"
        returnKeyType="done"
        rules={{ validate: validateValue }}
      />
      <FormTextField
        control={control}
        hint={t('add.reasonHint')}
        label={t('add.reason')}
        multiline
        name="reason"
        rules={{ validate: validateReason }}
      />
    </BottomSheet>
  );
}
