import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';

import type { AccessEvent } from '@domain';

import { Avatar, ListRow, MetaLine, PlateTag } from '@/components';

interface VisitorRowProps {
  /** Replaces the initials. */
  leading?: ReactNode;
  onPress?: () => void;
  visitor: Pick<AccessEvent, 'companions' | 'plate' | 'unitLabel' | 'visitorName'>;
}

export function VisitorRow({ leading, onPress, visitor }: VisitorRowProps): ReactElement {
  const { t } = useTranslation('common');
  const { companions, plate, unitLabel, visitorName } = visitor;
  const companionsText = companions ? t('visitor.companions', { count: companions }) : undefined;
  const labelParts = [visitorName, t('visitor.unit', { label: unitLabel }), plate, companionsText];

  return (
    <ListRow
      aria-label={onPress && labelParts.filter(Boolean).join(', ')}
      leading={leading ?? <Avatar name={visitorName} />}
      onPress={onPress}
      subtitle={
        <MetaLine
          parts={[
            unitLabel,
            plate ? <PlateTag plate={plate} /> : t('visitor.onFoot'),
            companionsText,
          ]}
        />
      }
      title={visitorName}
    />
  );
}
