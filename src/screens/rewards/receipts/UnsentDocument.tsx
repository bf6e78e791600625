import {formatCount} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import PhotoStrip from '../../../components/photos/PhotoStrip';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import {useAppStore} from '../../../context/RuntimeContext';
import type {DocumentFile} from '../../../services/receipts/unsentReceipt';

function describeState(
  {document, errorCode}: DocumentFile,
  isUploading: boolean,
): string {
  if (errorCode) {
    return "Can't be used";
  }
  if (document.pageKeys) {
    return formatCount(document.pageKeys.length, 'page');
  }
  if (document.id) {
    return "Reading… You don't have to wait.";
  }
  return isUploading ? 'Uploading…' : 'Not uploaded yet';
}

/** An unsent receipt's document: its name, its upload, and then its rendered pages. */
export default function UnsentDocument({
  file,
  onRemove,
}: {
  file: DocumentFile;
  onRemove?(): void;
}): ReactElement {
  const {document, errorCode, path} = file;
  const progress = useAppStore('receipts', state => state.uploadProgress);
  const isUploading = progress?.path === path && !document.id && !errorCode;
  return (
    <>
      <Row gap={12}>
        <AppIcon
          name="description"
          size={32}
          color={errorCode ? 'error' : 'link'}
        />
        <View style={layoutStyles.fill}>
          <AppText variant="title" numberOfLines={2}>
            {document.fileName}
          </AppText>
          <AppText color="secondaryText">
            {describeState(file, isUploading)}
          </AppText>
        </View>
        {onRemove && (
          <IconButton
            icon="delete-outline"
            label="Remove file"
            onPress={() => onRemove()}
          />
        )}
      </Row>
      {isUploading && (
        <ProgressBar label="Upload progress" fraction={progress.fraction} />
      )}
      {document.pageKeys && (
        <PhotoStrip
          noun="Page"
          photos={document.pageKeys.map(key => ({key}))}
        />
      )}
    </>
  );
}
