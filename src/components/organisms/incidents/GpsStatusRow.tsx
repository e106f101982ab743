import type { ReactElement } from 'react';

import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Coordinates } from '@domain';

import { sizes } from '@/assets/theme';
import { Button, IconButton, IconDisc, ListRow } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { formatCoordinates } from '@/utils';

/** The outcome of the latest attempt. `denied` and `requestable` are permission states. */
export type GpsState = 'denied' | 'located' | 'locating' | 'no_fix' | 'requestable';

interface GpsStatusRowProps {
  /** The position that the report will carry. It can be from an earlier attempt. */
  coordinates: Coordinates | null;
  onLocate: () => void;
  onOpenSettings: () => void;
  state: GpsState;
}

export function GpsStatusRow(props: GpsStatusRowProps): ReactElement {
  const { coordinates, state } = props;
  const { t } = useTranslation('incidents');
  const action = <GpsAction {...props} />;
  const needsPermission = state === 'denied' || state === 'requestable';
  const actionProps = needsPermission ? { marks: action } : { trailing: action };

  if (coordinates) {
    return (
      <ListRow
        leading={<IconDisc icon={LocateFixed} tone="success" />}
        subtitle={formatCoordinates(coordinates)}
        title={t(state === 'no_fix' ? 'location.refreshFailed' : 'location.located.title')}
        {...actionProps}
      />
    );
  }
  const isLocating = state === 'locating' || state === 'located';
  const problem = state === 'no_fix' ? 'no_fix' : 'denied';
  const textKey = isLocating ? 'locating' : problem;
  return (
    <ListRow
      leading={
        <IconDisc icon={isLocating ? Locate : LocateOff} tone={isLocating ? 'accent' : 'warning'} />
      }
      subtitle={t(`location.${textKey}.hint`)}
      title={t(`location.${textKey}.title`)}
      {...actionProps}
    />
  );
}

function GpsAction({ onLocate, onOpenSettings, state }: GpsStatusRowProps): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const { colors } = useTheme();
  switch (state) {
    case 'denied':
      return (
        <Button
          aria-label={t('common:actions.openSettings')}
          label={t('location.settings')}
          onPress={onOpenSettings}
          size="compact"
          variant="outline"
        />
      );
    case 'locating':
      return <ActivityIndicator aria-hidden color={colors.accent} />;
    case 'requestable':
      return (
        <Button label={t('location.allow')} onPress={onLocate} size="compact" variant="outline" />
      );
    default:
      return (
        <IconButton
          icon={RefreshCw}
          iconSize={sizes.rowIcon}
          label={t('location.refresh')}
          onPress={onLocate}
          tone="accent"
        />
      );
  }
}
