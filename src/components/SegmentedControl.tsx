import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** What a screen reader announces for the group. */
  label: string;
  /** The title of each value, in display order. */
  titles: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export default function SegmentedControl<Value extends string>({
  label,
  titles,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {(Object.keys(titles) as Value[]).map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.target}
          onPress={() => onChange(option)}>
          <View
            style={[
              styles.segment,
              option === value && styles.selectedSegment,
            ]}>
            <AppText
              isCentered
              variant="label"
              color={option === value ? 'onFill' : 'secondaryText'}>
              {titles[option]}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  group: {
    flexDirection: 'row',
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // A segment starts from its title's width, so that large text breaks no word.
  target: {flexGrow: 1, flexShrink: 1, padding: 4},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 20,
  },
  selectedSegment: {backgroundColor: colors.primaryFill},
}));
