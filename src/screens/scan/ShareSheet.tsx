import {Divider} from '@rneui/themed';
import {useRef, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import BottomSheet from '../../components/BottomSheet';
import CodeImage, {
  type CodeImageHandle,
} from '../../components/codes/CodeImage';
import MenuRow from '../../components/MenuRow';
import {useDevice} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {Scan} from '../../stores/scanStore';

interface ShareSheetProps {
  scan: Scan;
  onClose(): void;
}

export default function ShareSheet({
  scan: {rawValue, format},
  onClose,
}: ShareSheetProps): ReactElement {
  const {share} = useDevice();
  const imageRef = useRef<CodeImageHandle>(null);

  const [shareText] = useExclusiveAction(() =>
    share.shareText(rawValue).finally(onClose),
  );
  const [shareImage] = useExclusiveAction(async () => {
    const content = await imageRef.current?.exportPng();
    if (content) {
      await share
        .shareFile({
          fileName: 'cartpenny-code.png',
          mimeType: 'image/png',
          content,
          encoding: 'base64',
        })
        .finally(onClose);
    }
  });

  return (
    <BottomSheet title="Share" onClose={onClose}>
      <ScrollView>
        <View style={styles.preview}>
          <CodeImage ref={imageRef} value={rawValue} format={format} />
        </View>
        <Divider />
        <MenuRow title="Share as image" icon="image" onPress={shareImage} />
        <Divider />
        <MenuRow title="Share as text" icon="notes" onPress={shareText} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({preview: {padding: 15}});
