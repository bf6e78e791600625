import type {SpendingPart} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon, {type IconName} from '../../../components/AppIcon';

const ICON_BY_PART_ID: Record<SpendingPart['id'], IconName> = {
  produce: 'eco',
  bakery: 'bakery-dining',
  deli: 'lunch-dining',
  meat: 'set-meal',
  breakfast: 'breakfast-dining',
  canned: 'soup-kitchen',
  grains: 'rice-bowl',
  condiments: 'restaurant',
  baking: 'cake',
  spices: 'grass',
  snacks: 'cookie',
  candy: 'icecream',
  coffee: 'local-cafe',
  beverages: 'local-drink',
  alcohol: 'wine-bar',
  baby: 'child-friendly',
  personalCare: 'soap',
  health: 'medication',
  cleaning: 'cleaning-services',
  paper: 'layers',
  home: 'home',
  pet: 'pets',
  dairy: 'egg',
  frozen: 'ac-unit',
  other: 'shopping-basket',
  taxAndFees: 'percent',
  unread: 'help-outline',
};

export default function CategoryPicture({
  partId,
}: {
  partId: SpendingPart['id'];
}): ReactElement {
  return (
    <View style={useStyles().picture}>
      <AppIcon name={ICON_BY_PART_ID[partId]} size={22} color="link" />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  picture: {
    width: 36,
    height: 36,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.selected,
  },
}));
