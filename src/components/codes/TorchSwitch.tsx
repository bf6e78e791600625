import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface TorchSwitchProps {
  isOn: boolean;
  isCompact?: boolean;
  onChange(isOn: boolean): void;
}

export default function TorchSwitch({
  isOn,
  isCompact,
  onChange,
}: TorchSwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label="Flashlight"
      style={[
        styles.control,
        isCompact && styles.compactControl,
        isOn && styles.checkedControl,
      ]}
      onPress={() => onChange(!isOn)}>
      <AppIcon
        name={isOn ? 'flashlight-on' : 'flashlight-off'}
        size={20}
        color="onFill"
      />
      {!isCompact && (
        <AppText variant="label" color="onFill">
          Flashlight
        </AppText>
      )}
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
  compactControl: {paddingHorizontal: 0, justifyContent: 'center'},
  checkedControl: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
}));
