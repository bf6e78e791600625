import {
  lightPalette,
  type ImageRegion,
  type ReviewImage,
} from '@cartpenny/domain';
import {useEffect, useEffectEvent, useId, type ReactElement} from 'react';
import {TransformComponent, useControls} from 'react-zoom-pan-pinch';

const FULL_SIZE = {width: '100%', height: '100%'};
const HIGHLIGHT_PADDING_RATIO = 0.003;
const ZOOM_PADDING_RATIO = 0.05;
const MAX_HIGHLIGHT_SCALE = 5;
export const ZOOM_ANIMATION_MS = 120;

interface ReceiptImageProps {
  url: string;
  label: string;
  image: ReviewImage;
  rotationDegrees: number;
  highlight: ImageRegion | null;
}

/** Draws the image and the highlight in one coordinate system, so that they rotate together. */
export default function ReceiptImage({
  url,
  label,
  image: {width, height},
  rotationDegrees,
  highlight,
}: ReceiptImageProps): ReactElement {
  const zoomTargetId = useId();
  const {zoomToElement, resetTransform} = useControls();
  const showHighlight = useEffectEvent(() =>
    highlight
      ? zoomToElement(zoomTargetId, {
          maxScale: MAX_HIGHLIGHT_SCALE,
          animationTime: ZOOM_ANIMATION_MS,
        })
      : resetTransform(0),
  );
  useEffect(() => {
    void showHighlight();
  }, [url, highlight, rotationDegrees]);

  const getBounds = (
    region: ImageRegion,
    paddingRatio: number,
  ): Omit<ImageRegion, 'imageIndex'> => {
    const padding = Math.min(width, height) * paddingRatio;
    return {
      x: region.x * width - padding,
      y: region.y * height - padding,
      width: region.width * width + 2 * padding,
      height: region.height * height + 2 * padding,
    };
  };
  const [viewWidth, viewHeight] =
    rotationDegrees % 180 === 0 ? [width, height] : [height, width];
  return (
    <TransformComponent wrapperStyle={FULL_SIZE} contentStyle={FULL_SIZE}>
      <svg
        role="img"
        aria-label={label}
        viewBox={`${-viewWidth / 2} ${-viewHeight / 2} ${viewWidth} ${viewHeight}`}
        style={FULL_SIZE}>
        <g
          transform={`rotate(${rotationDegrees}) translate(${-width / 2} ${-height / 2})`}>
          <image href={url} width={width} height={height} />
          {highlight && (
            <>
              <rect
                id={zoomTargetId}
                {...getBounds(highlight, ZOOM_PADDING_RATIO)}
                fill="none"
              />
              <rect
                data-testid="line-highlight"
                {...getBounds(highlight, HIGHLIGHT_PADDING_RATIO)}
                fill={lightPalette.primaryFill}
                fillOpacity={0.15}
                stroke={lightPalette.primaryFill}
                strokeWidth={1.5}
                vectorEffect="non-scaling-stroke"
              />
            </>
          )}
        </g>
      </svg>
    </TransformComponent>
  );
}
