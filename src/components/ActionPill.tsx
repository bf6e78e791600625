import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppIcon, {type IconName} from './AppIcon';
import AppText from './AppText';
import {layoutStyles} from './layoutStyles';
import Row from './Row';
import Touchable from './Touchable';

interface ActionPillProps {
  title: string;
  icon: IconName;
  /** What a screen reader announces, if `title` is not enough. */
  label?: string;
  onPress(): void;
}

export default function ActionPill({
  title,
  icon,
  label = title,
  onPress,
}: ActionPillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={styles.target}
      onPress={() => onPress()}>
      <Row gap={4} style={styles.pill}>
        <AppIcon name={icon} size={16} color="link" />
        <AppText color="link" numberOfLines={2} style={layoutStyles.shrink}>
          {title}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {justifyContent: 'center', flexShrink: 1, paddingVertical: 4},
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
