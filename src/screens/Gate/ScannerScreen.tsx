import type { ReactElement } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import type { StackRouteProps } from '@/navigation/routes';

import { ThemeProvider } from '@/context/ThemeContext';
import { usePermission } from '@/hooks/app';
import { useCodeForm, useCodeHandler } from '@/hooks/gate';

import type { ScannerLayoutProps } from './CameraScanner';

import { CameraScanner } from './CameraScanner';
import { TypedCodeScanner } from './TypedCodeScanner';

function FocusedStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

export function ScannerScreen({ navigation, route }: StackRouteProps<'Scanner'>): ReactElement {
  const { codeToEdit, purpose } = route.params;
  const { t } = useTranslation('gate');
  const { changePermission, permission } = usePermission('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { handleFrame, submitTypedCode } = useCodeHandler(purpose);
  const codeForm = useCodeForm(submitTypedCode);
  const { closeSheet, openSheet } = codeForm;

  useEffect(() => {
    if (codeToEdit !== undefined) {
      openSheet(codeToEdit);
      navigation.setParams({ codeToEdit: undefined });
    }
  }, [codeToEdit, navigation, openSheet]);

  function openExpected(): void {
    closeSheet();
    navigation.navigate('Expected');
  }

  const isEntry = purpose === 'entry';
  const layout: ScannerLayoutProps = {
    codeForm,
    isEntry,
    onBack: navigation.goBack,
    onOpenExpected: isEntry ? openExpected : undefined,
    title: t(`scanner.${purpose}Title`),
  };
  const permissionProblem = permission === 'granted' ? undefined : permission;
  const problem = permissionProblem ?? (hasCameraFailed ? 'error' : undefined);

  if (problem) {
    const fixProblem = permissionProblem ? changePermission : () => setHasCameraFailed(false);
    return <TypedCodeScanner {...layout} onFixProblem={fixProblem} problem={problem} />;
  }
  return (
    <ThemeProvider appearance="dark">
      <FocusedStatusBar />
      <CameraScanner
        {...layout}
        hasPermission={permission === 'granted'}
        onCodeScanned={handleFrame}
        onError={() => setHasCameraFailed(true)}
      />
    </ThemeProvider>
  );
}
