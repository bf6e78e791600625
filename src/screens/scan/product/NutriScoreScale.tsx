import {
  NUTRI_SCORE_GRADES,
  nutriScoreSchema,
  type NutriScore,
} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import NutriScoreBadge from './NutriScoreBadge';

export default function NutriScoreScale({
  grade,
}: {
  grade: NutriScore | null;
}): ReactElement {
  const styles = useStyles();
  if (!grade) {
    return (
      <AppText color="secondaryText">No Nutri-Score for this product</AppText>
    );
  }
  return (
    <Row isWrapping>
      <View style={styles.text}>
        <AppText variant="title">Nutri-Score {grade.toUpperCase()}</AppText>
        <AppText color="secondaryText">
          {NUTRI_SCORE_GRADES[grade].description}
        </AppText>
      </View>
      <Row gap={0} aria-hidden>
        {nutriScoreSchema.options.map(option => (
          <NutriScoreBadge
            key={option}
            grade={option}
            variant={option === grade ? 'figure' : 'label'}
            style={
              option === grade
                ? styles.selectedSegment
                : [
                    styles.segment,
                    option === 'a' && styles.firstSegment,
                    option === 'e' && styles.lastSegment,
                  ]
            }
          />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  text: {flexGrow: 1, flexShrink: 1},
  segment: {width: 26, height: 34},
  firstSegment: {borderTopLeftRadius: 10, borderBottomLeftRadius: 10},
  lastSegment: {borderTopRightRadius: 10, borderBottomRightRadius: 10},
  selectedSegment: {
    width: 44,
    height: 54,
    marginHorizontal: -2,
    zIndex: 1,
    borderRadius: 18,
    borderWidth: 3,
    borderColor: colors.card,
  },
}));
