import {
  calendarDateSchema,
  getDefaultStartDate,
  getEarlierMonth,
  getMonthRange,
  type CalendarDate,
  type DateRangeQuery,
} from '@cartpenny/domain';
import {MenuItem, TextField} from '@mui/material';
import {findKey} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useDebouncedInput} from '../../components/useDebouncedInput';

const CUSTOM_LABEL = 'Custom';

function listPresets(
  today: CalendarDate,
  isOptional: boolean,
): Record<string, DateRangeQuery> {
  return {
    ...(isOptional && {'All time': {startDate: undefined, endDate: undefined}}),
    'Last 30 days': {
      startDate: getDefaultStartDate(today, 'day'),
      endDate: today,
    },
    'This month': {startDate: `${today.slice(0, 7)}-01`, endDate: today},
    'Last month': getMonthRange(getEarlierMonth(today, 1)),
    'Last 12 months': {
      startDate: getDefaultStartDate(today, 'month'),
      endDate: today,
    },
  };
}

interface DateFieldProps {
  label: string;
  isOptional: boolean;
  value: CalendarDate | undefined;
  onChange(value: CalendarDate | undefined): void;
}

/** Reports only whole dates, so that typing a year sends no request for the year 2. */
function DateField({
  label,
  isOptional,
  value = '',
  onChange,
}: DateFieldProps): ReactElement {
  const isValidDate = (text: string): boolean =>
    text ? calendarDateSchema.safeParse(text).success : isOptional;
  const inputProps = useDebouncedInput(
    value,
    text => isValidDate(text) && onChange(text || undefined),
  );
  return (
    <TextField
      type="date"
      label={label}
      error={!isValidDate(inputProps.value)}
      slotProps={{inputLabel: {shrink: true}, htmlInput: {max: '2999-12-31'}}}
      sx={{width: 156}}
      {...inputProps}
    />
  );
}

interface DateRangeFilterProps {
  today: CalendarDate;
  range: DateRangeQuery;
  isOptional?: boolean;
  onChange(range: DateRangeQuery): void;
}

export default function DateRangeFilter({
  today,
  range: {startDate, endDate},
  isOptional = false,
  onChange,
}: DateRangeFilterProps): ReactElement {
  const presets = listPresets(today, isOptional);
  return (
    <>
      <TextField
        select
        label="Period"
        value={
          findKey(
            presets,
            preset =>
              preset.startDate === startDate && preset.endDate === endDate,
          ) ?? CUSTOM_LABEL
        }
        sx={{width: 168}}
        onChange={event => onChange(presets[event.target.value]!)}>
        {[...Object.keys(presets), CUSTOM_LABEL].map(label => (
          <MenuItem key={label} value={label} disabled={label === CUSTOM_LABEL}>
            {label}
          </MenuItem>
        ))}
      </TextField>
      <DateField
        label="From"
        isOptional={isOptional}
        value={startDate}
        onChange={date => onChange({startDate: date})}
      />
      <DateField
        label="To"
        isOptional={isOptional}
        value={endDate}
        onChange={date => onChange({endDate: date})}
      />
    </>
  );
}
