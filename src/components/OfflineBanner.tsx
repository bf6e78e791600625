import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useAppStore} from '../context/RuntimeContext';
import AppIcon from './AppIcon';
import AppText from './AppText';
import {layoutStyles} from './layoutStyles';
import Row from './Row';

interface OfflineBannerProps {
  /** Says what still works. */
  message: string;
  /** The screen's latest sync error, which shows the banner on a connection that does not work. */
  errorCode?: string | null;
}

export default function OfflineBanner({
  message,
  errorCode,
}: OfflineBannerProps): ReactElement | null {
  const styles = useStyles();
  const isConnected = useAppStore('sync', state => state.isConnected);
  if (isConnected && (!errorCode || errorCode === 'unauthenticated')) {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <AppIcon name="cloud-off" size={20} color="onWarningFill" />
      <AppText color="onWarningFill" style={layoutStyles.fill}>
        <AppText variant="label" color="onWarningFill">
          {isConnected ? "Can't reach Cartpenny." : "You're offline."}
        </AppText>{' '}
        {message}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({colors}) => ({
  banner: {
    marginHorizontal: 10,
    marginTop: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.warningFill,
  },
}));
