import type {Offer} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import FoodPicture from '../pictures/FoodPicture';

/** The offer's image over its category's picture. Only an offer without an image has its title classified. */
export default function OfferImage({
  offer: {title, category, imageKey},
  size,
}: {
  offer: Offer;
  size: number;
}): ReactElement {
  return (
    <FoodPicture
      text={imageKey ? undefined : title}
      category={category}
      imageKey={imageKey}
      size={size}
    />
  );
}
