import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import type { CameraProblem } from '@/components/organisms/gate';

import { spacing } from '@/assets/theme';
import { Divider, StackScreen } from '@/components';
import { CameraProblemView, CodeActions, CodeField } from '@/components/organisms/gate';

import type { ScannerLayoutProps } from './CameraScanner';

import { OfflineCodeNotice } from './OfflineCodeNotice';

interface TypedCodeScannerProps extends ScannerLayoutProps {
  onFixProblem: () => unknown;
  problem: CameraProblem;
}

/** The Scanner without a camera. The code field is in the footer, which stays above the keyboard. */
export function TypedCodeScanner({
  codeForm,
  isEntry,
  onBack,
  onFixProblem,
  onOpenExpected,
  problem,
  title,
}: TypedCodeScannerProps): ReactElement {
  return (
    <StackScreen
      footer={
        <>
          <Divider />
          <View style={styles.form}>
            <CodeField control={codeForm.control} onSubmit={codeForm.submitForm} />
            <CodeActions onOpenExpected={onOpenExpected} onSubmit={codeForm.submitForm} />
          </View>
        </>
      }
      onBack={onBack}
      title={title}
    >
      <OfflineCodeNotice isEntry={isEntry} />
      <CameraProblemView onAction={onFixProblem} problem={problem} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
