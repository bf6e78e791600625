import {
  listAllergenAlerts,
  type AllergenAlert,
  type AllergenId,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {usePalette} from '../../context/theme';
import type {ProductLookup} from '../../stores/productStore';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import {useListAllergenIds} from '../lists/useListAllergenIds';
import Notice from '../Notice';
import Row from '../Row';
import AllergenMark from './AllergenMark';
import {describeAlert} from './describeAlert';

const MAX_WORD_COUNT = 6;

function AllergenWarning({alert}: {alert: AllergenAlert}): ReactElement {
  const palette = usePalette();
  const isCertain = alert.status === 'contains';
  const color = isCertain ? 'onFill' : 'error';
  return (
    <Row
      role="alert"
      style={[
        styles.warning,
        {borderColor: isCertain ? palette.errorFill : palette.error},
        {backgroundColor: isCertain ? palette.errorFill : palette.card},
      ]}>
      <AppIcon name={isCertain ? 'report' : 'warning-amber'} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="title" color={color}>
          {describeAlert(alert)}
        </AppText>
        {alert.words.length > 0 && (
          <Row isWrapping gap={4}>
            <AppText color={isCertain ? 'onFill' : 'text'}>
              On the label:
            </AppText>
            {alert.words.slice(0, MAX_WORD_COUNT).map(word => (
              <AllergenMark key={word} text={word} />
            ))}
          </Row>
        )}
      </View>
    </Row>
  );
}

interface AllergenAlertsProps {
  /** Undefined while loading. */
  lookup: ProductLookup | undefined;
  /** By default, the shopper's own and those of their lists. */
  allergenIds?: readonly AllergenId[];
  style?: StyleProp<ViewStyle>;
}

/** States every allergen, including those that cannot be checked. */
export default function AllergenAlerts({
  lookup,
  allergenIds,
  style,
}: AllergenAlertsProps): ReactElement | null {
  const defaultIds = useListAllergenIds();
  const facts = lookup?.status === 'found' ? lookup.product : null;
  const alerts = useMemo(
    () => listAllergenAlerts(facts, allergenIds ?? defaultIds),
    [allergenIds, defaultIds, facts],
  );
  if (alerts.length === 0) {
    return null;
  }
  return (
    <View style={[styles.alerts, style]}>
      {lookup ? (
        alerts.map(alert =>
          alert.isWarning ? (
            <AllergenWarning key={alert.status} alert={alert} />
          ) : (
            <Notice
              key={alert.status}
              tone={alert.status === 'no_data' ? 'warning' : 'info'}
              message={describeAlert(alert)}
            />
          ),
        )
      ) : (
        <Notice tone="neutral" message="Not checked for your allergens yet…" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: {gap: 6},
  warning: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 2,
  },
});
