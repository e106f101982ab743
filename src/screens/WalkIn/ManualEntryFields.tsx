import type { ReactElement } from 'react';

import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import type { AdmissionChecks, ManualEntryForm } from '@/hooks/walkIn';

import { FormTextField } from '@/components';
import { VehicleFields } from '@/components/organisms/gate';
import { ExpectedPassNotice, VisitorSuggestions } from '@/components/organisms/walkIn';
import { WatchlistWarning } from '@/components/organisms/watchlist';
import { useVisitorSuggestions } from '@/hooks/walkIn';
import { PhotoField } from '@/screens/Photos';
import { normalizeLine } from '@/utils';
import { foldText, MAX_NAME_LENGTH } from '@domain';

import { UnitPicker } from './UnitPicker';

interface ManualEntryFieldsProps {
  checks: AdmissionChecks;
  entry: ManualEntryForm;
  shouldFocusName: boolean;
}

export function ManualEntryFields({
  checks,
  entry: { form, visitor },
  shouldFocusName,
}: ManualEntryFieldsProps): ReactElement {
  const { t } = useTranslation(['walkIn', 'common']);
  const { applySuggestion, entries, fieldName } = useVisitorSuggestions(form);
  const suggestions = <VisitorSuggestions entries={entries} onSelect={applySuggestion} />;

  function validateName(text: string): string | true {
    if (normalizeLine(text).length > MAX_NAME_LENGTH) {
      return t('common:fields.tooLong', { max: MAX_NAME_LENGTH });
    }
    return foldText(text) !== '' || t('form.nameRequired');
  }

  return (
    <>
      {checks.expectedPass && <ExpectedPassNotice {...checks.expectedPass} />}
      <FormTextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={shouldFocusName}
        control={form.control}
        icon={User}
        label={t('form.name')}
        name="visitorName"
        returnKeyType="done"
        rules={{ validate: validateName }}
      />
      {fieldName === 'visitorName' && suggestions}
      <UnitPicker control={form.control} unitLabel={visitor.unitLabel} />
      <VehicleFields control={form.control} />
      {fieldName === 'plate' && suggestions}
      <WatchlistWarning
        matches={checks.watchlistMatches}
        note={visitor.watchlistNote}
        onChangeNote={(note) => form.setValue('watchlistNote', note)}
      />
      <PhotoField
        isRequired={checks.isPhotoMissing}
        onChange={([photoKey = '']) => form.setValue('photoKey', photoKey)}
        photoKeys={visitor.photoKey ? [visitor.photoKey] : []}
      />
    </>
  );
}
