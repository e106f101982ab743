import type { ReactElement } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components';
import type { PermissionName } from '@/device';

import { RowGroup, SettingsRow } from '@/components';
import { useStoreSelector } from '@/hooks/app';
import { usePermissionSetting } from '@/hooks/settings';

function PermissionRow({
  icon,
  name,
}: {
  icon: IconComponent;
  name: PermissionName;
}): ReactElement {
  const { t } = useTranslation('settings');
  const { change, state } = usePermissionSetting(name);
  const isMissing = state === 'denied' || state === 'requestable';
  return (
    <SettingsRow
      hasChevron
      icon={icon}
      onPress={change}
      subtitle={isMissing && t(`permissions.hints.${name}`)}
      title={t(`permissions.${name}`)}
      tone={isMissing ? 'warning' : 'accent'}
      trailing={state && t(`permissions.${state}`)}
    />
  );
}

export function PermissionRows(): ReactElement {
  const { t } = useTranslation('settings');
  const pushState = useStoreSelector((state) => state.status.pushState);
  const lacksPush = pushState === 'unavailable';
  return (
    <RowGroup>
      <PermissionRow icon={Camera} name="camera" />
      <PermissionRow icon={MapPin} name="location" />
      <SettingsRow
        icon={lacksPush ? BellOff : Bell}
        subtitle={lacksPush && t('push.unavailableHint')}
        title={t('push.title')}
        tone={lacksPush ? 'warning' : 'accent'}
        trailing={t(`push.${pushState}`)}
      />
    </RowGroup>
  );
}
