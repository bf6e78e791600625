import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import type {Option} from '../../../components/OptionList';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import type {ItemFieldProps} from './itemFormFields';

interface ChoiceFieldProps extends ItemFieldProps {
  name: 'retailerId' | 'aisleId';
  label: string;
  /** The first one stands for a value that is not among them. */
  options: Option<string | null>[];
}

/** A row that expands to its options, since iOS cannot show a sheet over a dialog. */
export default function ChoiceField({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps): ReactElement {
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
        <AppText>{label}</AppText>
        <AppText variant="large" color="link" style={styles.value}>
          {selectedOption.title}
        </AppText>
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
  value: {flex: 1, textAlign: 'right'},
  chips: {rowGap: 0},
});
