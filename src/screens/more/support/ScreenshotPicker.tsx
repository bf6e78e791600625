import {useState, type ReactElement} from 'react';
import ImageSourceChooser from '../../../components/photos/ImageSourceChooser';
import PhotoStrip from '../../../components/photos/PhotoStrip';
import type {TemporaryImage} from '../../../device';

interface ScreenshotPickerProps {
  path?: string | null;
  onPick(image: TemporaryImage): Promise<void>;
  onRemove?(): void;
}

export default function ScreenshotPicker({
  path,
  onPick,
  onRemove,
}: ScreenshotPickerProps): ReactElement {
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  return (
    <>
      <PhotoStrip
        photos={path ? [{path}] : []}
        addLabel="Add screenshot"
        onAdd={path ? undefined : () => setIsChooserOpen(true)}
        onRemove={onRemove}
      />
      {isChooserOpen && (
        <ImageSourceChooser
          title="Add a screenshot"
          purpose="attach a photo to your ticket"
          onPick={([image]) => image && onPick(image)}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
