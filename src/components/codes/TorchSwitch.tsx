import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface TorchSwitchProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function TorchSwitch({
  isOn,
  onChange,
}: TorchSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label="Flashlight"
      style={[styles.control, isOn && styles.checkedControl]}
      onPress={() => onChange(!isOn)}>
      <AppIcon
        name={isOn ? 'flashlight-on' : 'flashlight-off'}
        size={20}
        color="onFill"
      />
      <AppText variant="label" color="onFill">
        Flashlight
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  control: {
    alignSelf: 'center',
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
