import type { ReactElement } from 'react';

import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components';
import { useIsLargeText } from '@/utils';

export type CameraProblem = 'denied' | 'error' | 'requestable';

interface CameraProblemViewProps {
  /** Opens the settings, starts the camera again or requests the permission. */
  onAction: () => unknown;
  problem: CameraProblem;
}

const PROBLEM_VIEWS = {
  denied: {
    action: 'common:actions.openSettings',
    icon: CameraOff,
    text: 'denied',
    tone: 'warning',
  },
  error: { action: 'common:actions.retry', icon: CameraOff, text: 'error', tone: 'danger' },
  requestable: { action: 'camera.allow', icon: Camera, text: 'request', tone: 'accent' },
} as const;

export function CameraProblemView({ onAction, problem }: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation(['gate', 'common']);
  const isLargeText = useIsLargeText();
  const { action, icon, text, tone } = PROBLEM_VIEWS[problem];
  return (
    <StateView
      action={{ label: t(action), onPress: onAction }}
      hint={t(`camera.${text}Hint`)}
      // The code form takes half of the screen, and the action must stay in view.
      icon={isLargeText ? undefined : icon}
      title={t(`camera.${text}Title`)}
      tone={tone}
    />
  );
}
