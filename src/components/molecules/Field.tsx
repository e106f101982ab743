import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScreenReaderMessage } from '@/utils';

import { AppText } from '../atoms';
import { IconLine } from './IconLine';

export interface FieldProps {
  error?: string;
  hint?: string;
  isOptional?: boolean;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its error or hint below. */
export function Field({
  children,
  error,
  hint,
  isOptional,
  label,
  style,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useScreenReaderMessage(error);

  return (
    <View style={[styles.field, style]}>
      <AppText weight="medium">
        {label}
        {isOptional && <AppText tone="secondary"> {t('fields.optional')}</AppText>}
      </AppText>
      {children}
      {error ? <IconLine icon={CircleAlert} text={error} tone="danger" /> : null}
      {hint && !error ? (
        <AppText tone="secondary" variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
