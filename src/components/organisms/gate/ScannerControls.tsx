import type { ReactElement } from 'react';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, ButtonRow, Card } from '@/components';

interface ScannerControlsProps {
  hasTorch: boolean;
  isTorchOn: boolean;
  onOpenExpected?: () => void;
  onToggleTorch: () => void;
  onTypeCode: () => void;
}

export function ScannerControls({
  hasTorch,
  isTorchOn,
  onOpenExpected,
  onToggleTorch,
  onTypeCode,
}: ScannerControlsProps): ReactElement {
  const { t } = useTranslation('gate');
  return (
    <Card style={styles.card}>
      <ButtonRow>
        {hasTorch && (
          <Button
            icon={Flashlight}
            label={t(isTorchOn ? 'scanner.torchOn' : 'scanner.torch')}
            onPress={onToggleTorch}
            size="medium"
            variant={isTorchOn ? 'inverse' : 'outline'}
          />
        )}
        <Button
          icon={Keyboard}
          label={t('scanner.typeCode')}
          onPress={onTypeCode}
          size="medium"
          variant="outline"
        />
      </ButtonRow>
      {onOpenExpected && (
        <Button
          icon={CalendarCheck}
          label={t('actions.expected')}
          onPress={onOpenExpected}
          size="medium"
          variant="outline"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: spacing.md, padding: spacing.md } });
