import {buildRoutePath, routeTable} from '@cartpenny/domain';
import LocalOfferIcon from '@mui/icons-material/LocalOffer';
import {Avatar} from '@mui/material';
import type {ReactElement} from 'react';

export function getOfferImageUrl(key: string): string {
  return buildRoutePath(routeTable.offers.getOfferImage, {key});
}

export default function OfferThumbnail({
  imageUrl,
  size,
}: {
  imageUrl?: string | null;
  size: number;
}): ReactElement {
  return (
    <Avatar
      variant="rounded"
      alt=""
      src={imageUrl ?? undefined}
      sx={{width: size, height: size, bgcolor: 'action.hover'}}>
      <LocalOfferIcon color="primary" sx={{fontSize: size / 2}} />
    </Avatar>
  );
}
