import {Input, makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';
import {MIN_TOUCH_SIZE} from '../context/theme';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon?: IconName;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  trailingElement?: ReactElement<object>;
}

/** A labelled text field of a react-hook-form form, with its error beneath. */
export default function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  hint,
  trailingElement,
  onChangeText,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const {field, fieldState, formState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <Input
        ref={field.ref}
        label={label}
        aria-label={label}
        value={field.value}
        readOnly={formState.isSubmitting}
        leftIcon={icon && <AppIcon name={icon} color="link" />}
        rightIcon={trailingElement}
        renderErrorMessage={false}
        containerStyle={styles.container}
        labelStyle={styles.label}
        leftIconContainerStyle={styles.icon}
        inputContainerStyle={[
          isFocused && styles.focusedUnderline,
          errorMessage !== undefined && styles.invalidUnderline,
        ]}
        inputStyle={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
        ]}
        {...inputProps}
        onChangeText={text => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          // An error on leaving an untouched field would move the control that is being pressed.
          if (field.value !== '') {
            field.onBlur();
          }
        }}
      />
      {errorMessage !== undefined ? (
        <AppText color="error" role="alert">
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && <AppText color="secondaryText">{hint}</AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {gap: 4},
  container: {paddingHorizontal: 0},
  label: {fontSize: 14},
  icon: {paddingRight: 8},
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 120, paddingVertical: 12, verticalAlign: 'top'},
  focusedUnderline: {
    borderColor: colors.link,
    borderBottomWidth: 2,
    marginBottom: -1,
  },
  invalidUnderline: {borderColor: colors.error},
}));
