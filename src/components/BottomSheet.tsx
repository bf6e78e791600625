import {useIsFocused} from '@react-navigation/native';
import {makeStyles, Overlay} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import type {Modal} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BACKDROP_PROPS} from './AppDialog';
import AppModal from './AppModal';
import AppText from './AppText';
import IconButton from './IconButton';
import {layoutStyles} from './layoutStyles';
import Row from './Row';

interface BottomSheetProps {
  title: string;
  onClose(): void;
}

/** A sheet that shows while it is mounted and its screen is in front. Its children do their own scrolling. */
export default function BottomSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  const styles = useStyles();
  return (
    <Overlay
      isVisible={useIsFocused()}
      aria-label={title}
      ModalComponent={AppModal as unknown as typeof Modal}
      pressableProps={BACKDROP_PROPS}
      backdropStyle={styles.backdrop}
      overlayStyle={[styles.sheet, {paddingBottom: useSafeAreaInsets().bottom}]}
      onBackdropPress={onClose}>
      <Row style={styles.header}>
        <AppText variant="heading" role="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      {children}
    </Overlay>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.scrim},
  sheet: {
    marginTop: 'auto',
    width: '100%',
    maxHeight: '80%',
    padding: 0,
    borderRadius: 0,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.dialog,
  },
  header: {
    paddingLeft: 15,
    paddingRight: 4,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
