import type { ComponentType, ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/device/types';
import type { DateRange } from '@/utils/historyFilters';

import { Field } from '@/components';

interface DateRangeFieldsProps {
  DatePicker: ComponentType<DatePickerProps>;
  maxDate: string;
  onChange: (range: DateRange) => void;
  range: DateRange;
}

/** Moving one end past the other moves both, so the range stays valid. */
export function DateRangeFields({
  DatePicker,
  maxDate,
  onChange,
  range,
}: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation('history');

  function setFromDate(fromDate: string): void {
    onChange({ fromDate, toDate: fromDate > range.toDate ? fromDate : range.toDate });
  }

  function setToDate(toDate: string): void {
    onChange({ fromDate: toDate < range.fromDate ? toDate : range.fromDate, toDate });
  }

  return (
    <>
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
    </>
  );
}
