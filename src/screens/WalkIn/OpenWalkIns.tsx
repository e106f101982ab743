import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/navigation/routes';

import { RowGroup } from '@/components';
import { OpenWalkInRow } from '@/components/organisms/walkIn';
import { useHostAnswerMessages, useOpenWalkIns } from '@/hooks/walkIn';

/** Also reports the hosts' answers, since the Dashboard stays mounted under every other screen. */
export function OpenWalkIns(): ReactElement | null {
  const navigation = useNavigation<AppNavigation>();
  const openWalkIns = useOpenWalkIns();
  useHostAnswerMessages();

  if (openWalkIns.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {openWalkIns.map(({ state, walkIn }) => (
        <OpenWalkInRow
          key={walkIn.id}
          onPress={() => navigation.navigate('WalkIn', { walkInId: walkIn.id })}
          state={state}
          unitLabel={walkIn.unitLabel}
          visitorName={walkIn.visitorName}
        />
      ))}
    </RowGroup>
  );
}
