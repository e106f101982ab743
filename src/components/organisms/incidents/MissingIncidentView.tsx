import type { ReactElement } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSearch from 'lucide-react-native/icons/file-search';
import { useTranslation } from 'react-i18next';

import { radii } from '@/assets/theme';
import { ListSkeleton, Skeleton, StateView } from '@/components';

interface MissingIncidentViewProps {
  onSeeAll: () => void;
  reason: 'loading' | 'not_downloaded' | 'not_found';
}

export function MissingIncidentView({ onSeeAll, reason }: MissingIncidentViewProps): ReactElement {
  const { t } = useTranslation('incidents');
  const action = { label: t('detail.seeAll'), onPress: onSeeAll };
  switch (reason) {
    case 'loading':
      return (
        <>
          <Skeleton height={28} width="75%" />
          <Skeleton height={26} radius={radii.full} width="60%" />
          <Skeleton height={160} radius={radii.card} />
          <ListSkeleton rowCount={2} />
        </>
      );
    case 'not_downloaded':
      return (
        <StateView
          action={action}
          hint={t('detail.notDownloadedHint')}
          icon={CloudOff}
          title={t('detail.notDownloadedTitle')}
          tone="warning"
        />
      );
    case 'not_found':
      return (
        <StateView
          action={action}
          hint={t('detail.notFoundHint')}
          icon={FileSearch}
          title={t('detail.notFoundTitle')}
        />
      );
  }
}
