import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';

import { ListSkeleton } from './ListSkeleton';
import { StateView } from './StateView';

interface NotDownloadedViewProps {
  hint: string;
  isOffline: boolean;
  rowCount?: number;
  title: string;
}

/** A list before its first download: a skeleton, or `title` and `hint` while offline. */
export function NotDownloadedView({
  hint,
  isOffline,
  rowCount,
  title,
}: NotDownloadedViewProps): ReactElement {
  return isOffline ? (
    <StateView hint={hint} icon={CloudOff} title={title} tone="warning" />
  ) : (
    <ListSkeleton rowCount={rowCount} />
  );
}
