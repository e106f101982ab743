import type { ReactElement } from 'react';

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HandoverNote } from '@domain';

import { AppText, BottomSheet, Button, Card, IconDisc, ListRow, SectionTitle } from '@/components';
import { ShiftFiguresCard } from '@/components/organisms/session';
import { useNowMs, useTimeFormatter } from '@/hooks/app';

interface HandoverNoticeProps {
  note: HandoverNote;
  onAcknowledge: () => void;
}

/** A preview of the previous guard's note, which opens in full with that shift's figures. */
export function HandoverNotice({ note, onAcknowledge }: HandoverNoticeProps): ReactElement {
  const { t } = useTranslation('handover');
  const { formatDayAtTime } = useTimeFormatter();
  const nowMs = useNowMs();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('received.title', { name: note.guardName });

  return (
    <>
      <ListRow
        hasChevron
        leading={<IconDisc icon={ClipboardList} tone="accent" />}
        onPress={() => setIsOpen(true)}
        subtitle={
          <AppText numberOfLines={2} tone="secondary" variant="subtitle">
            {note.note}
          </AppText>
        }
        title={title}
      />
      <BottomSheet
        footer={<Button label={t('received.acknowledge')} onPress={onAcknowledge} />}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
      >
        <Card borderTone="accent">
          <AppText selectable>{note.note}</AppText>
          <AppText tone="secondary" variant="caption">
            {t('received.written', { time: formatDayAtTime(note.createdAt, nowMs) })}
          </AppText>
        </Card>
        <SectionTitle title={t('received.figures')} />
        <ShiftFiguresCard figures={note.figures} />
      </BottomSheet>
    </>
  );
}
