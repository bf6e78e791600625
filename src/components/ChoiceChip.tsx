import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

interface ChoiceChipProps {
  title: string;
  isSelected: boolean;
  icon?: IconName;
  /** A picture or logo of 24 dp. */
  picture?: ReactElement | null;
  /** `checkbox` for a chip that toggles on its own. */
  role?: 'radio' | 'checkbox';
  onPress(): void;
}

export default function ChoiceChip({
  title,
  isSelected,
  icon,
  picture,
  role = 'radio',
  onPress,
}: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={title}
      style={styles.target}
      onPress={() => onPress()}>
      <Row gap={4} style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <AppIcon name={icon} size={16} color={color} />}
        {picture && <View style={styles.picture}>{picture}</View>}
        <AppText color={color}>{title}</AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {justifyContent: 'center', paddingVertical: 4},
  chip: {
    paddingHorizontal: 15,
    paddingVertical: 8,
    borderRadius: 20,
    justifyContent: 'center',
    backgroundColor: colors.chip,
  },
  picture: {marginVertical: -2, marginLeft: -7, marginRight: 2},
  selectedChip: {backgroundColor: colors.primaryFill},
}));
