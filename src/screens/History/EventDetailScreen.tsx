import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { StackRouteProps } from '@/navigation/routes';

import { Notice, SectionTitle, SEND_STATE_STYLES, StackScreen } from '@/components';
import { EventFacts, EventNotes, EventSummary } from '@/components/organisms/history';
import { useNowMs, useStoreSelector, useTimeFormatter } from '@/hooks/app';
import { PhotoThumbnail } from '@/screens/Photos';
import { selectEvent, selectEventSendStates } from '@/store';

const PHOTO_SIZE = 160;

export function EventDetailScreen({
  navigation,
  route,
}: StackRouteProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const nowMs = useNowMs();
  const { formatDateTime } = useTimeFormatter();
  const { id } = route.params.event;
  // The server's copy replaces a pending event while the screen is open.
  const event = useStoreSelector((state) => selectEvent(state, id)) ?? route.params.event;
  const sendState = useStoreSelector(selectEventSendStates).get(id);
  const reviewAction = {
    label: t('common:actions.seePendingItems'),
    onPress: () => navigation.navigate('PendingItems'),
  };

  return (
    <StackScreen onBack={navigation.goBack} title={t('detail.title')}>
      <EventSummary event={event} />
      {sendState && (
        <Notice
          {...SEND_STATE_STYLES[sendState]}
          action={sendState === 'failed' ? reviewAction : undefined}
          message={t(`detail.${sendState}`)}
          title={t(`common:states.${sendState}`)}
        />
      )}
      {event.missedExit && (
        <Notice message={t('detail.missedExit')} title={t('detail.missedExitTitle')} />
      )}
      <EventFacts event={event} formatDateTime={(instantMs) => formatDateTime(instantMs, nowMs)} />
      <EventNotes event={event} />
      {event.photoKey ? (
        <>
          <SectionTitle
            title={t(event.movement === 'exit' ? 'detail.photoAtEntry' : 'detail.photo')}
          />
          <PhotoThumbnail photoKey={event.photoKey} size={PHOTO_SIZE} />
        </>
      ) : null}
    </StackScreen>
  );
}
