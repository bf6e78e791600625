import {TIME_FORMAT} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import dayjs from 'dayjs';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import SwipeableRow, {
  createAccessibilityActions,
  SwipeableTouchable,
  type SwipeAction,
} from '../../../components/SwipeableRow';
import type {Scan} from '../../../stores/scanStore';
import ScanSummary from '../ScanSummary';

interface HistoryRowProps {
  scan: Scan;
  /** Set on the first scan of each day. */
  dayTitle?: string;
  onOpen(scan: Scan): void;
  onFavoriteChange(scan: Scan, isFavorite: boolean): void;
  onDelete(scan: Scan): void;
}

function HistoryRow({
  scan,
  dayTitle,
  onOpen,
  onFavoriteChange,
  onDelete,
}: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const actions: SwipeAction[] = [
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => onDelete(scan),
    },
  ];
  return (
    <View>
      {dayTitle !== undefined && (
        <AppText
          variant="label"
          color="secondaryText"
          role="heading"
          style={styles.dayTitle}>
          {dayTitle}
        </AppText>
      )}
      <View testID="history-row" style={styles.card}>
        <SwipeableRow actions={actions}>
          <Row gap={0} style={styles.content}>
            <SwipeableTouchable
              {...createAccessibilityActions(actions)}
              style={layoutStyles.fill}
              onPress={() => onOpen(scan)}>
              <ScanSummary
                scan={scan}
                caption={dayjs(scan.scannedAt).format(TIME_FORMAT)}
              />
            </SwipeableTouchable>
            <SwipeableTouchable
              role="checkbox"
              aria-label="Favorite"
              aria-checked={scan.isFavorite}
              style={styles.favorite}
              onPress={() => onFavoriteChange(scan, !scan.isFavorite)}>
              <AppIcon
                name={scan.isFavorite ? 'star' : 'star-border'}
                color={scan.isFavorite ? 'link' : 'secondaryText'}
              />
            </SwipeableTouchable>
          </Row>
        </SwipeableRow>
      </View>
    </View>
  );
}

export default memo(HistoryRow);

const useStyles = makeStyles(({colors}) => ({
  dayTitle: {paddingHorizontal: 5, paddingTop: 8, paddingBottom: 6},
  card: {
    marginBottom: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  content: {alignItems: 'stretch', backgroundColor: colors.card},
  favorite: {marginLeft: -8, alignItems: 'center', justifyContent: 'center'},
}));
