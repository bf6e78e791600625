import type {CodeFormat} from '@cartpenny/domain';
import {useQuery} from '@tanstack/react-query';
import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
// Pinned to 6.3.1: later releases import a CSS parser or a TextEncoder polyfill that the app never calls.
import QRCode from 'react-native-qrcode-svg';
import Svg, {parse} from 'react-native-svg';
import ErrorBoundary from '../ErrorBoundary';
import Notice from '../Notice';
import QueryLoadState from '../QueryLoadState';
import type {BarcodeFormat} from './barcodeOptions';
import {CODE_FORMAT_LABELS} from './formatLabels';

const QR_SIZE = 240;
/** A longer QR code uses the lowest error correction, which has the largest capacity, and has smaller modules. */
const MAX_SPARSE_QR_LENGTH = 300;
const MAX_BARCODE_HEIGHT = 170;
/** Fits a card on a screen of 320 dp. */
const LARGE_SIZE = 290;
/** A wider barcode gets taller bars, which are easier to aim at. */
const MAX_LARGE_ASPECT_RATIO = 2;
const EXPORT_WIDTH = 1500;

export interface CodeImageHandle {
  /** Resolves with the image as a base64 PNG, or with null if the code is not drawn. */
  exportPng(): Promise<string | null>;
}

interface CodeImageProps<Format = CodeFormat> {
  value: string;
  format: Format;
  /** For a register's scanner. */
  isLarge?: boolean;
  ref?: Ref<CodeImageHandle>;
}

/** Returns the ref of the Svg that `ref` exports. */
function useExportedSvg(
  ref: CodeImageProps['ref'],
  aspectRatio: number = 1,
): RefObject<Svg | null> {
  const svgRef = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    exportPng: () =>
      new Promise(resolve => {
        // iOS draws at the view's size and the screen's scale, whatever the size of the canvas.
        const size =
          Platform.OS === 'ios'
            ? undefined
            : {
                width: EXPORT_WIDTH,
                height: Math.round(EXPORT_WIDTH / aspectRatio),
              };
        if (svgRef.current) {
          svgRef.current.toDataURL(resolve, size);
        } else {
          resolve(null);
        }
      }),
  }));
  return svgRef;
}

function QrCodeImage({
  value,
  isLarge,
  ref,
}: Omit<CodeImageProps, 'format'>): ReactElement {
  const svgRef = useExportedSvg(ref);
  const size = isLarge ? LARGE_SIZE : QR_SIZE;
  const isDense = value.length > MAX_SPARSE_QR_LENGTH;
  return (
    <View
      accessible
      role="img"
      aria-label={CODE_FORMAT_LABELS.qr}
      style={styles.frame}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * (isDense ? 0.1 : 0.19)}
        ecl={isDense ? 'L' : 'M'}
        getRef={svg => {
          svgRef.current = svg;
        }}
      />
    </View>
  );
}

function BarcodeImage({
  value,
  format,
  isLarge,
  ref,
}: CodeImageProps<BarcodeFormat>): ReactElement {
  const query = useQuery({
    queryKey: ['barcode-drawing', format, value],
    async queryFn() {
      const {renderBarcodeSvg} = await import('./renderBarcodeSvg');
      const {props, children} = parse(renderBarcodeSvg(value, format))!;
      const viewBox = String(props.viewBox);
      const [, , width = 1, height = 1] = viewBox.split(' ').map(Number);
      return {viewBox, aspectRatio: width / height, children};
    },
    staleTime: Infinity,
  });
  const svgRef = useExportedSvg(ref, query.data?.aspectRatio);

  if (query.isError) {
    return (
      <Notice
        tone="warning"
        message={`This code can't be drawn as ${CODE_FORMAT_LABELS[format]}.`}
      />
    );
  }
  if (!query.data) {
    return <QueryLoadState subject="the code" query={query} />;
  }
  const {viewBox, aspectRatio, children} = query.data;
  return (
    <View
      accessible
      role="img"
      aria-label={CODE_FORMAT_LABELS[format]}
      style={[
        styles.frame,
        styles.fullWidth,
        {maxWidth: (isLarge ? LARGE_SIZE : MAX_BARCODE_HEIGHT) * aspectRatio},
      ]}>
      <View
        style={{
          aspectRatio: isLarge
            ? Math.min(aspectRatio, MAX_LARGE_ASPECT_RATIO)
            : aspectRatio,
        }}>
        <Svg
          ref={svgRef}
          viewBox={viewBox}
          preserveAspectRatio="none"
          width="100%"
          height="100%">
          {children}
        </Svg>
      </View>
    </View>
  );
}

/** Draws `value` in `format`, on white with a quiet zone in both themes. */
export default function CodeImage({
  format,
  ...props
}: CodeImageProps): ReactElement {
  return (
    <ErrorBoundary subject="this code">
      {format === 'qr' ? (
        <QrCodeImage {...props} />
      ) : (
        <BarcodeImage {...props} format={format} />
      )}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: 8, overflow: 'hidden'},
  fullWidth: {width: '100%'},
});
