import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import CarFront from 'lucide-react-native/icons/car-front';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Chip, Stepper, TextField } from '@/components';
import { MAX_COMPANIONS } from '@domain';

import type { VehicleValues } from './vehicleValues';

import { isPlateTextValid, parseCompanions } from './vehicleValues';

interface VehicleFieldsProps<Values extends VehicleValues> {
  control: Control<Values>;
  /** Offered with one tap while the plate field is empty. */
  suggestedPlate?: string;
}

// At the default text size. Larger text widens both fields, until they stack.
const COMPANIONS_WIDTH = 140;
const PLATE_WIDTH = 170;

export function VehicleFields<Values extends VehicleValues>({
  control,
  suggestedPlate,
}: VehicleFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const { fontScale } = useWindowDimensions();
  // `Control` is invariant in its values, and only the two vehicle fields are accessed.
  const vehicleControl = control as unknown as Control<VehicleValues>;
  const plate = useController({
    control: vehicleControl,
    name: 'plate',
    rules: { validate: (text) => isPlateTextValid(text) || t('vehicle.invalidPlate') },
  });
  const companions = useController({
    control: vehicleControl,
    name: 'companions',
    rules: {
      validate: (text) =>
        parseCompanions(text) !== null || t('vehicle.invalidCompanions', { max: MAX_COMPANIONS }),
    },
  });

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <TextField
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          error={plate.fieldState.error?.message}
          icon={CarFront}
          isOptional
          label={t('common:visitLabels.plate')}
          onBlur={plate.field.onBlur}
          onChangeText={plate.field.onChange}
          placeholder={t('vehicle.platePlaceholder')}
          ref={plate.field.ref}
          returnKeyType="done"
          style={[styles.field, { flexBasis: PLATE_WIDTH * fontScale }]}
          value={plate.field.value}
        />
        <Stepper
          error={companions.fieldState.error?.message}
          label={t('common:visitLabels.companions')}
          max={MAX_COMPANIONS}
          onChangeText={companions.field.onChange}
          style={[styles.field, { flexBasis: COMPANIONS_WIDTH * fontScale }]}
          value={companions.field.value}
        />
      </View>
      {suggestedPlate && plate.field.value === '' ? (
        <View style={styles.row}>
          <Chip
            icon={RotateCcw}
            label={t('vehicle.suggestedPlate', { plate: suggestedPlate })}
            onPress={() => plate.field.onChange(suggestedPlate)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, maxWidth: '100%' },
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
