import type { ReactElement } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@/components';
import type { PermissionName } from '@/device';

import { RowGroup, SettingsRow } from '@/components';
import { usePermission, useStoreSelector } from '@/hooks/app';

function PermissionRow({
  icon,
  name,
}: {
  icon: IconComponent;
  name: PermissionName;
}): ReactElement {
  const { t } = useTranslation('settings');
  const { changePermission, permission } = usePermission(name);
  const isMissing = permission === 'denied' || permission === 'requestable';
  return (
    <SettingsRow
      hasChevron
      icon={icon}
      onPress={changePermission}
      subtitle={isMissing && t(`permissions.hints.${name}`)}
      title={t(`permissions.${name}`)}
      tone={isMissing ? 'warning' : 'accent'}
      trailing={permission && t(`permissions.${permission}`)}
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
