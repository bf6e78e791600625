import {Card, makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import type {TimelineStep} from './timelineSteps';

const MARKERS = {
  done: {name: 'check-circle', color: 'success'},
  current: {name: 'radio-button-checked', color: 'link'},
  failed: {name: 'cancel', color: 'error'},
  upcoming: {name: 'radio-button-unchecked', color: 'secondaryText'},
} as const;

export default function TimelineCard({
  steps,
}: {
  steps: TimelineStep[];
}): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <AppText variant="title" role="heading">
        Progress
      </AppText>
      <View role="list">
        {steps.map(({title, detail, state}, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View
              key={title}
              accessible
              role="listitem"
              aria-label={`${title}, ${state}. ${detail}`}
              style={styles.step}>
              <View style={styles.track}>
                <AppIcon {...MARKERS[state]} size={20} />
                {!isLast && <View style={styles.connector} />}
              </View>
              <View style={[styles.text, !isLast && styles.spacedText]}>
                <AppText
                  variant="label"
                  color={state === 'upcoming' ? 'secondaryText' : 'text'}>
                  {title}
                </AppText>
                <AppText color="secondaryText">{detail}</AppText>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors}) => ({
  step: {flexDirection: 'row', gap: 12},
  track: {alignItems: 'center'},
  connector: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  text: {flex: 1},
  spacedText: {paddingBottom: 16},
}));
