import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from './AppText';

interface SectionTitleProps {
  style?: TextProps['style'];
  title: string;
}

export function SectionTitle({ style, title }: SectionTitleProps): ReactElement {
  return (
    <AppText role="heading" style={style} tone="secondary" variant="subtitle" weight="semibold">
      {title}
    </AppText>
  );
}
