import type {ImageRegion, ReviewImage} from '@cartpenny/domain';
import PreviousIcon from '@mui/icons-material/ChevronLeft';
import NextIcon from '@mui/icons-material/ChevronRight';
import FitIcon from '@mui/icons-material/FitScreenOutlined';
import RotateLeftIcon from '@mui/icons-material/RotateLeft';
import RotateRightIcon from '@mui/icons-material/RotateRight';
import ZoomInIcon from '@mui/icons-material/ZoomIn';
import ZoomOutIcon from '@mui/icons-material/ZoomOut';
import {Box, Stack, Typography} from '@mui/material';
import {useQueries} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {TransformWrapper} from 'react-zoom-pan-pinch';
import QueryView from '../../../components/QueryView';
import {createMediaQuery} from '../../../mediaQuery';
import ReceiptImage, {ZOOM_ANIMATION_MS} from './ReceiptImage';
import ViewerButton from './ViewerButton';

const ZOOM_STEP = 0.5;

interface ImageViewerProps {
  label: string;
  images: ReviewImage[];
  /** A change opens the region's image and zooms to it. */
  highlight?: ImageRegion | null;
  hasShortcuts?: boolean;
}

/** Fills a flex container with a receipt's segments, one at a time. */
export default function ImageViewer({
  label,
  images,
  highlight = null,
  hasShortcuts = false,
}: ImageViewerProps): ReactElement {
  const urlQueries = useQueries({
    queries: images.map(({key}) => createMediaQuery(key)),
  });
  const [imageIndex, setImageIndex] = useState(0);
  const [rotationsByKey, setRotationsByKey] = useState<Record<string, number>>(
    {},
  );
  const [shownHighlight, setShownHighlight] = useState(highlight);
  if (highlight !== shownHighlight) {
    setShownHighlight(highlight);
    setImageIndex(highlight?.imageIndex ?? imageIndex);
  }

  const image = images[imageIndex];
  const urlQuery = urlQueries[imageIndex];
  if (!image || !urlQuery) {
    return (
      <Typography color="textSecondary" sx={{m: 'auto', p: 2}}>
        This receipt has no photo.
      </Typography>
    );
  }
  const rotationDegrees = rotationsByKey[image.key] ?? image.rotationDegrees;
  const rotateImage = (degrees: number): void =>
    setRotationsByKey({
      ...rotationsByKey,
      [image.key]: rotationDegrees + degrees,
    });
  const changeImage = (offset: number): void =>
    setImageIndex((imageIndex + offset + images.length) % images.length);
  const position = `${imageIndex + 1} of ${images.length}`;

  return (
    <TransformWrapper>
      {({zoomIn, zoomOut, resetTransform}) => (
        <Stack sx={{flex: 1, minHeight: 0, minWidth: 0}}>
          <Box
            sx={{
              flex: '1 1 0px',
              minHeight: 0,
              bgcolor: 'action.hover',
              cursor: 'grab',
            }}>
            <QueryView query={urlQuery}>
              {url => (
                <ReceiptImage
                  url={url}
                  label={`${label}, photo ${position}`}
                  image={image}
                  rotationDegrees={rotationDegrees}
                  highlight={
                    highlight?.imageIndex === imageIndex ? highlight : null
                  }
                />
              )}
            </QueryView>
          </Box>
          <Stack
            direction="row"
            sx={{
              alignItems: 'center',
              justifyContent: 'center',
              flexWrap: 'wrap',
              py: 0.5,
            }}>
            <ViewerButton
              label="Zoom out"
              Icon={ZoomOutIcon}
              keys="minus,subtract"
              hasShortcuts={hasShortcuts}
              onClick={() => zoomOut(ZOOM_STEP, ZOOM_ANIMATION_MS)}
            />
            <ViewerButton
              label="Zoom in"
              Icon={ZoomInIcon}
              keys="equal,shift+equal,add"
              hasShortcuts={hasShortcuts}
              onClick={() => zoomIn(ZOOM_STEP, ZOOM_ANIMATION_MS)}
            />
            <ViewerButton
              label="Fit photo"
              Icon={FitIcon}
              keys="0"
              hasShortcuts={hasShortcuts}
              onClick={() => resetTransform(ZOOM_ANIMATION_MS)}
            />
            <ViewerButton
              label="Rotate left"
              Icon={RotateLeftIcon}
              keys="bracketleft"
              hasShortcuts={hasShortcuts}
              onClick={() => rotateImage(-90)}
            />
            <ViewerButton
              label="Rotate right"
              Icon={RotateRightIcon}
              keys="bracketright"
              hasShortcuts={hasShortcuts}
              onClick={() => rotateImage(90)}
            />
            {images.length > 1 && (
              <Stack direction="row" sx={{alignItems: 'center'}}>
                <ViewerButton
                  label="Previous photo"
                  Icon={PreviousIcon}
                  keys="left"
                  hasShortcuts={hasShortcuts}
                  onClick={() => changeImage(-1)}
                />
                <Typography variant="body2" sx={{fontWeight: 600}}>
                  {position}
                </Typography>
                <ViewerButton
                  label="Next photo"
                  Icon={NextIcon}
                  keys="right"
                  hasShortcuts={hasShortcuts}
                  onClick={() => changeImage(1)}
                />
              </Stack>
            )}
          </Stack>
        </Stack>
      )}
    </TransformWrapper>
  );
}
