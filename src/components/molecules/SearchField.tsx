import type { ReactElement } from 'react';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxFontScales, radii, sizes } from '@/assets/theme';

import { IconButton } from '../atoms';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon={X}
      iconSize={sizes.rowIcon}
      label={t('actions.clearSearch')}
      onPress={() => props.onChangeText('')}
      tone="secondary"
    />
  );

  return (
    <InputBox
      {...props}
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      boxStyle={styles.box}
      icon={Search}
      maxFontSizeMultiplier={maxFontScales.compact}
      returnKeyType="search"
      role="searchbox"
      trailing={clearButton}
    />
  );
}

const styles = StyleSheet.create({ box: { borderRadius: radii.photo } });
