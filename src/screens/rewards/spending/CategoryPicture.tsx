import type {SpendingPart} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import FoodPicture from '../../../components/pictures/FoodPicture';

const SIZE = 40;

export default function CategoryPicture({
  partId,
}: {
  partId: SpendingPart['id'];
}): ReactElement {
  const styles = useStyles();
  return partId !== 'taxAndFees' && partId !== 'unread' ? (
    <FoodPicture aisleId={partId} size={SIZE} />
  ) : (
    <View style={styles.picture}>
      <AppIcon name={partId === 'unread' ? 'help-outline' : 'percent'} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  picture: {
    width: SIZE,
    height: SIZE,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.chip,
  },
}));
