import type {ReactElement} from 'react';
import AppIcon from './AppIcon';
import AppText from './AppText';
import {layoutStyles} from './layoutStyles';
import Row from './Row';
import {TONES, type StatusAppearance} from './tones';

export default function StatusLabel({
  title,
  tone,
  icon = TONES[tone].icon,
}: StatusAppearance): ReactElement {
  const {color} = TONES[tone];
  return (
    <Row gap={4} style={layoutStyles.shrink}>
      <AppIcon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={layoutStyles.shrink}>
        {title}
      </AppText>
    </Row>
  );
}
