import type {ReactElement} from 'react';
import {StyleSheet, Switch} from 'react-native';
import type {IconName} from '../../components/AppIcon';
import {layoutStyles} from '../../components/layoutStyles';
import MenuRow from '../../components/MenuRow';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {usePalette} from '../../context/theme';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A press anywhere on the row toggles it. The kit's Switch is not used, because its thumb stays blue when off. */
export default function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const {neutralFill, onFill, primaryFill} = usePalette();
  const colorProps = {
    trackColor: {false: neutralFill, true: primaryFill},
    thumbColor: onFill,
    activeThumbColor: onFill,
  };
  return (
    <Row gap={0} style={styles.row}>
      <Touchable
        accessible={false}
        role="none"
        tabIndex={-1}
        style={layoutStyles.fill}
        onPress={() => onChange(!value)}>
        <MenuRow {...rowProps} />
      </Touchable>
      <Switch
        {...colorProps}
        aria-label={rowProps.title}
        value={value}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingRight: 15}});
