import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {MIN_TOUCH_SIZE, usePalette} from '../context/theme';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';

interface InlineFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** The accessible name, and the default placeholder. */
  label: string;
  icon: IconName;
  errorMessage?: string | null;
}

/** A one-line field outside a form. Its children are its buttons. */
export default function InlineField({
  label,
  icon,
  errorMessage = null,
  children,
  ...inputProps
}: PropsWithChildren<InlineFieldProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Row style={[styles.field, errorMessage !== null && styles.invalidField]}>
        <AppIcon name={icon} color="link" />
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={usePalette().secondaryText}
          style={styles.input}
          {...inputProps}
        />
        {children}
      </Row>
      {errorMessage !== null && (
        <AppText color="error" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {gap: 4},
  field: {
    paddingLeft: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
  invalidField: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 2 * MIN_TOUCH_SIZE,
    paddingTop: 14,
    paddingBottom: 14,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
