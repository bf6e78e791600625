import {
  isDocumentSource,
  SOURCE_TYPE_LABELS,
  type Receipt,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import AppText from '../../../../components/AppText';
import PhotoStrip from '../../../../components/photos/PhotoStrip';

/** A sent receipt's photos, or its document's rendered pages. */
export default function ReceiptImagesCard({
  receipt: {imageKeys, sourceType},
}: {
  receipt: Receipt;
}): ReactElement | null {
  return imageKeys.length === 0 ? null : (
    <Card>
      <AppText variant="title" role="heading">
        {sourceType === 'paper' ? 'Photos' : SOURCE_TYPE_LABELS[sourceType]}
      </AppText>
      <PhotoStrip
        noun={isDocumentSource(sourceType) ? 'Page' : 'Photo'}
        photos={imageKeys.map(key => ({key}))}
      />
    </Card>
  );
}
