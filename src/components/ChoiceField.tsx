import {useState, type ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import AppIcon from './AppIcon';
import AppText from './AppText';
import ChoiceChip from './ChoiceChip';
import type {Option} from './OptionList';
import Row from './Row';
import Touchable from './Touchable';

interface ChoiceFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The first one stands for a value that is not among them. */
  options: Option<string | null>[];
}

/** A row that expands to its options, since iOS cannot show a sheet over a dialog. */
export default function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {field} = useController({control, name});
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedOption =
    options.find(({value}) => value === field.value) ?? options[0]!;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedOption.title}`}
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => {
          Keyboard.dismiss();
          setIsExpanded(!isExpanded);
        }}>
        <Row isWrapping style={styles.texts}>
          <AppText>{label}</AppText>
          <AppText variant="large" color="link" style={styles.value}>
            {selectedOption.title}
          </AppText>
        </Row>
        <AppIcon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          color="link"
        />
      </Touchable>
      {isExpanded && (
        <Row
          isWrapping
          gap={6}
          role="radiogroup"
          aria-label={label}
          style={styles.chips}>
          {options.map(option => (
            <ChoiceChip
              key={option.value}
              title={option.title}
              isSelected={option === selectedOption}
              onPress={() => {
                field.onChange(option.value);
                setIsExpanded(false);
              }}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 16},
  texts: {flex: 1, justifyContent: 'space-between', rowGap: 0},
  value: {flexShrink: 1},
  chips: {rowGap: 0},
});
