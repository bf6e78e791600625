import type {ReactElement} from 'react';
import IconButton from './IconButton';
import InlineField from './InlineField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
}

export default function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <InlineField
      role="searchbox"
      label={label}
      icon="search"
      value={value}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </InlineField>
  );
}
