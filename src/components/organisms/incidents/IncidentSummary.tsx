import type { ReactElement, ReactNode } from 'react';

import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Incident } from '@domain';

import { spacing } from '@/assets/theme';
import { AppText, Card, IconLine } from '@/components';
import { formatCoordinates } from '@/utils';

interface IncidentSummaryProps {
  incident: Incident;
  /** Returns an element with a key. */
  renderThumbnail: (photoKey: string) => ReactNode;
}

export function IncidentSummary({
  incident: { description, lat, lng, locationText, photoKeys },
  renderThumbnail,
}: IncidentSummaryProps): ReactElement {
  const { t } = useTranslation('incidents');
  const hasCoordinates = lat !== undefined && lng !== undefined;
  return (
    <Card>
      {description ? <AppText selectable>{description}</AppText> : null}
      {photoKeys.length > 0 && <View style={styles.photos}>{photoKeys.map(renderThumbnail)}</View>}
      {locationText ? <IconLine icon={MapPin} text={locationText} /> : null}
      {hasCoordinates && <IconLine icon={Crosshair} text={formatCoordinates({ lat, lng })} />}
      {!hasCoordinates && !locationText && (
        <IconLine icon={MapPinOff} text={t('detail.noLocation')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
