import type { ReactElement } from 'react';

import { AppText } from './AppText';

// A longer text would fill the screen at the title size.
const MAX_TITLE_LENGTH = 40;

/** The visitor's name or the incident's title, in full, at the top of its record. */
export function RecordTitle({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant={text.length > MAX_TITLE_LENGTH ? 'header' : 'title'}>
      {text}
    </AppText>
  );
}
