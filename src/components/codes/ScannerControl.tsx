import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppIcon, {type IconName} from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface ScannerControlProps {
  title: string;
  icon: IconName;
  /** Makes the control a switch. */
  isChecked?: boolean;
  onPress(): void;
}

/** A pill that is legible over any camera picture. */
export default function ScannerControl({
  title,
  icon,
  isChecked,
  onPress,
}: ScannerControlProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-label={title}
      style={[styles.control, isChecked && styles.checkedControl]}
      onPress={() => onPress()}>
      <AppIcon name={icon} size={20} color="onFill" />
      <AppText variant="label" color="onFill">
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.neutralFill,
    backgroundColor: colors.scrim,
  },
  checkedControl: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
}));
