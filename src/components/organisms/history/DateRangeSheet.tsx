import type { ComponentType, ReactElement } from 'react';

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/device/types';
import type { DateRange } from '@/utils/historyFilters';

import { BottomSheet, Button, Field } from '@/components';

interface DateRangeSheetProps {
  DatePicker: ComponentType<DatePickerProps>;
  initialRange: DateRange;
  maxDate: string;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** Visible while mounted. Moving one end past the other moves both, so the range stays valid. */
export function DateRangeSheet({
  DatePicker,
  initialRange,
  maxDate,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation('history');
  const [range, setRange] = useState(initialRange);

  function setFromDate(fromDate: string): void {
    setRange({ fromDate, toDate: fromDate > range.toDate ? fromDate : range.toDate });
  }

  function setToDate(toDate: string): void {
    setRange({ fromDate: toDate < range.fromDate ? toDate : range.fromDate, toDate });
  }

  return (
    <BottomSheet
      footer={<Button label={t('customRange.apply')} onPress={() => onApply(range)} />}
      isVisible
      onClose={onClose}
      title={t('customRange.title')}
    >
      <Field label={t('customRange.from')}>
        <DatePicker
          label={t('customRange.from')}
          maxDate={maxDate}
          onChange={setFromDate}
          value={range.fromDate}
        />
      </Field>
      <Field hint={t('customRange.hint')} label={t('customRange.to')}>
        <DatePicker
          label={t('customRange.to')}
          maxDate={maxDate}
          onChange={setToDate}
          value={range.toDate}
        />
      </Field>
    </BottomSheet>
  );
}
