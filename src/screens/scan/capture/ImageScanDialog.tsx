import {makeStyles} from '@rneui/themed';
import {useQuery} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Image, Platform, StyleSheet, View} from 'react-native';
import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import {useDevice} from '../../../context/RuntimeContext';
import type {DecodedCode} from '../../../device';

const PREVIEW_HEIGHT = 200;
const SWEEP_DURATION_MS = 2000;

interface ImageScanDialogProps {
  imageUri: string;
  /** Receives at least one code. It must be a stable callback. */
  onCodesFound(codes: DecodedCode[]): void;
  onPickImage(): void;
  onClose(): void;
}

function ScanLine(): ReactElement {
  const [translateY] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(translateY, {
        toValue: PREVIEW_HEIGHT,
        duration: SWEEP_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return (
    <Animated.View
      style={[useStyles().scanLine, {transform: [{translateY}]}]}
    />
  );
}

/** Decodes a picked image on the device, and says so if it holds no code. */
export default function ImageScanDialog({
  imageUri,
  onCodesFound,
  onPickImage,
  onClose,
}: ImageScanDialogProps): ReactElement {
  const styles = useStyles();
  const {haptics, imageDecoder} = useDevice();
  const {data: codes, isError} = useQuery({
    queryKey: ['image-codes', imageUri],
    queryFn: () => imageDecoder.decodeCodes(imageUri),
  });

  useEffect(() => {
    if (codes?.length) {
      haptics.triggerFeedback('success');
      onCodesFound(uniqBy(codes, code => code.rawValue));
    }
  }, [codes, haptics, onCodesFound]);

  const retryAction = {label: 'Choose another', onPress: onPickImage};
  if (isError) {
    return (
      <AppDialog
        title="Couldn't open this photo"
        confirmAction={retryAction}
        onCancel={onClose}>
        <AppText variant="large">
          The file is damaged or isn't a picture.
        </AppText>
      </AppDialog>
    );
  }
  const hasNoCode = codes?.length === 0;
  return (
    <AppDialog
      title={hasNoCode ? 'No code found' : 'Looking for a code…'}
      confirmAction={hasNoCode ? retryAction : undefined}
      onCancel={onClose}>
      <View aria-hidden style={styles.preview}>
        <Image
          source={{uri: imageUri}}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        {!hasNoCode && <ScanLine />}
      </View>
      {hasNoCode && (
        <AppText variant="large" role="alert">
          Try a sharp photo that shows the whole barcode or QR code.
        </AppText>
      )}
    </AppDialog>
  );
}

const useStyles = makeStyles(({colors}) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  scanLine: {height: 3, backgroundColor: colors.primaryFill},
}));
