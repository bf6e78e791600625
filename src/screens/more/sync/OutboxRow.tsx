import {formatDateTime} from '@cartpenny/domain';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';
import {TONES} from '../../../components/tones';
import type {OutboxEntry} from '../../../services/sync/OutboxRepository';
import {describeErrorCode} from '../../../utils/errorMessages';

/** A queued change with its time, or with the reason that it was refused. Its children are its buttons. */
export default function OutboxRow({
  entry: {description, errorCode, createdAt},
  children,
}: PropsWithChildren<{entry: OutboxEntry}>): ReactElement {
  const {icon, color} = TONES[errorCode === null ? 'neutral' : 'error'];
  return (
    <Row gap={12} style={styles.row}>
      <AppIcon name={icon} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="large">{description}</AppText>
        <AppText color={color}>
          {errorCode === null
            ? formatDateTime(createdAt)
            : describeErrorCode(errorCode)}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: 15, paddingRight: 4, paddingVertical: 10},
});
