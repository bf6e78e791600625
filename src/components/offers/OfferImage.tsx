import {
  buildRoutePath,
  routeTable,
  type Offer,
  type OfferCategory,
} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDevice} from '../../context/RuntimeContext';
import AppIcon, {type IconName} from '../AppIcon';

const ICON_BY_CATEGORY: Record<OfferCategory, IconName> = {
  produce: 'eco',
  dairy: 'egg',
  meat: 'set-meal',
  bakery: 'bakery-dining',
  frozen: 'ac-unit',
  pantry: 'rice-bowl',
  snacks: 'cookie',
  beverages: 'local-cafe',
  household: 'cleaning-services',
  personal_care: 'soap',
  baby: 'child-friendly',
  pet: 'pets',
};

/** The offer's picture over its category icon, which shows while the picture is missing or loading. */
export default function OfferImage({
  offer,
  size,
}: {
  offer: Offer;
  size: number;
}): ReactElement {
  const {apiUrl} = useDevice().http;
  return (
    <View aria-hidden style={[useStyles().frame, {width: size, height: size}]}>
      <AppIcon
        name={ICON_BY_CATEGORY[offer.category]}
        size={size / 2}
        color="link"
      />
      {offer.imageKey !== null && (
        <Image
          source={{
            uri:
              apiUrl +
              buildRoutePath(routeTable.offers.getOfferImage, {
                key: offer.imageKey,
              }),
          }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
}));
