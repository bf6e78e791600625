import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {TextInput} from 'react-native';
import {MIN_TOUCH_SIZE, usePalette} from '../context/theme';
import AppIcon from './AppIcon';
import IconButton from './IconButton';
import Row from './Row';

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
  const styles = useStyles();
  return (
    <Row style={styles.field}>
      <AppIcon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().secondaryText}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {
    paddingLeft: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
