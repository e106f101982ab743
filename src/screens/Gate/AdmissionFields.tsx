import type { ReactElement } from 'react';

import { useController } from 'react-hook-form';

import type { PassDecision } from '@/hooks/gate';

import { VehicleFields } from '@/components/organisms/gate';
import { PhotoField } from '@/screens/Photos';

interface AdmissionFieldsProps {
  decision: PassDecision;
  suggestedPlate?: string;
}

export function AdmissionFields({ decision, suggestedPlate }: AdmissionFieldsProps): ReactElement {
  const { control } = decision.form;
  const { field } = useController({ control, name: 'photoKeys' });
  return (
    <>
      <VehicleFields control={control} suggestedPlate={suggestedPlate} />
      <PhotoField
        isRequired={decision.needsPhoto}
        onChange={field.onChange}
        photoKeys={field.value}
      />
    </>
  );
}
