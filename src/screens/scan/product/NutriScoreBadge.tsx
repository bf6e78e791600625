import {NUTRI_SCORE_GRADES, type NutriScore} from '@cartpenny/domain';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import AppText from '../../../components/AppText';

interface NutriScoreBadgeProps {
  grade: NutriScore;
  variant?: ComponentProps<typeof AppText>['variant'];
  /** Replaces the default shape, a small disc. */
  style?: StyleProp<ViewStyle>;
}

export default function NutriScoreBadge({
  grade,
  variant = 'label',
  style = styles.disc,
}: NutriScoreBadgeProps): ReactElement {
  const {fillColor, textColor} = NUTRI_SCORE_GRADES[grade];
  const letter = grade.toUpperCase();
  return (
    <View
      role="img"
      aria-label={`Nutri-Score ${letter}`}
      style={[styles.badge, style, {backgroundColor: fillColor}]}>
      <AppText
        variant={variant}
        allowFontScaling={false}
        style={{color: textColor}}>
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
  disc: {width: 26, height: 26, borderRadius: 13},
});
