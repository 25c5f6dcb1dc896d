import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/NativeDateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={({ target }) => {
        const selectedValue = parse(target.value, INPUT_FORMATS[mode], value);
        if (isValid(selectedValue)) onChange(selectedValue);
      }}
      style={{ padding: 12, border: '1px solid', borderRadius: 12, font: '17px system-ui' }}
    />
  );
}
