import {
  Box,
  Button,
  FormControlLabel,
  MenuItem,
  Switch,
  TextField,
  Tooltip,
} from '@mui/material';
import {useState, type ReactElement, type ReactNode} from 'react';

export function FieldGrid({children}: {children: ReactNode}): ReactElement {
  return (
    <Box
      sx={{
        display: 'grid',
        gap: 1.5,
        gridTemplateColumns: 'repeat(auto-fit, minmax(135px, 1fr))',
      }}>
      {children}
    </Box>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  options,
  onChange,
  ...fieldProps
}: FieldProps<Value> & {options: readonly Value[]}): ReactElement {
  return (
    <TextField
      select
      {...fieldProps}
      onChange={event => onChange(event.target.value as Value)}>
      {[...new Set([...options, fieldProps.value])].map(option => (
        <MenuItem key={option} value={option}>
          {option}
        </MenuItem>
      ))}
    </TextField>
  );
}

export function SwitchField({
  label,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <FormControlLabel
      label={label}
      sx={{mr: 0}}
      control={
        <Switch
          checked={value}
          onChange={event => onChange(event.target.checked)}
        />
      }
    />
  );
}

export function CopyButton({
  text,
  label = text,
}: {
  text: string;
  label?: string;
}): ReactElement {
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Tooltip
      title={isCopied ? 'Copied' : `Copy ${text}`}
      onOpen={() => setIsCopied(false)}>
      <Button
        sx={{flexShrink: 0}}
        onClick={() =>
          navigator.clipboard.writeText(text).then(() => setIsCopied(true))
        }>
        {label}
      </Button>
    </Tooltip>
  );
}
