import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppModal from '../AppModal';
import AppText from '../AppText';
import IconButton from '../IconButton';
import {layoutStyles} from '../layoutStyles';
import Row from '../Row';

interface MediaModalProps {
  title: string;
  onClose(): void;
}

/** A black full-screen layer that shows while it is mounted. */
export default function MediaModal({
  title,
  onClose,
  children,
}: PropsWithChildren<MediaModalProps>): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <AppModal aria-label={title} onRequestClose={onClose}>
      <View style={[styles.layer, {paddingTop: top, paddingBottom: bottom}]}>
        <Row style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            color="onFill"
            style={layoutStyles.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label="Close"
            color="onFill"
            onPress={onClose}
          />
        </Row>
        {children}
      </View>
    </AppModal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  layer: {flex: 1, backgroundColor: colors.mediaBackground},
  header: {padding: 4, paddingLeft: 15},
}));
