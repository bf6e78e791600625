import {MAX_RECEIPT_IMAGE_COUNT, pastedReceiptSchema} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import ActionPill from '../../../../components/ActionPill';
import AppText from '../../../../components/AppText';
import FormDialog from '../../../../components/FormDialog';
import FormField from '../../../../components/FormField';
import Row from '../../../../components/Row';
import {useDevice} from '../../../../context/RuntimeContext';
import type {TemporaryDocument} from '../../../../device';
import {useAction, useExclusiveAction} from '../../../../hooks/useAction';

export interface OnlineOrderHandlers {
  /** Receives at least one file. */
  onAddFiles(files: TemporaryDocument[]): Promise<void>;
  onAddText(text: string): Promise<void>;
}

/** The ways to add a receipt that has no paper. */
export default function OnlineOrderActions({
  onAddFiles,
  onAddText,
  style,
}: OnlineOrderHandlers & {style?: StyleProp<ViewStyle>}): ReactElement {
  const {clipboard, documentPicker} = useDevice();
  const [clipboardText, setClipboardText] = useState<string | null>(null);
  const [handlePick] = useExclusiveAction(async () => {
    const files = await documentPicker.pickDocuments(MAX_RECEIPT_IMAGE_COUNT);
    if (files.length > 0) {
      await onAddFiles(files);
    }
  });
  // The clipboard can hold anything, so the shopper sees its text before it is uploaded.
  const handlePaste = useAction(async () =>
    setClipboardText(await clipboard.readText()),
  );

  return (
    <Row isWrapping style={[styles.actions, style]}>
      <AppText color="secondaryText" style={styles.label}>
        Online order?
      </AppText>
      <Row isWrapping style={styles.pills}>
        <ActionPill
          title="Add a file"
          icon="attach-file"
          onPress={handlePick}
        />
        <ActionPill
          title="Paste text"
          icon="content-paste"
          onPress={handlePaste}
        />
      </Row>
      {clipboardText !== null && (
        <FormDialog
          title="Paste your receipt"
          submitLabel="Continue"
          schema={pastedReceiptSchema}
          defaultValues={{text: clipboardText}}
          onSubmit={({text}) => onAddText(text)}
          onClose={() => setClipboardText(null)}>
          {({control}) => (
            <FormField
              control={control}
              name="text"
              label="Receipt text"
              hint="Include the store, order number, date, items and total."
              multiline
              autoCorrect={false}
              style={styles.input}
            />
          )}
        </FormDialog>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {justifyContent: 'space-between', rowGap: 0},
  label: {paddingVertical: 6},
  pills: {flexShrink: 1, rowGap: 0},
  input: {height: 180},
});
