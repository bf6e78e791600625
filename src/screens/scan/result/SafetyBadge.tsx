import type {LinkVerdict, Palette} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon, {type IconName} from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import {usePalette} from '../../../context/theme';

interface BadgeAppearance {
  title: string;
  message: string;
  icon: IconName;
  fillColor: keyof Palette;
}

const APPEARANCES_BY_VERDICT: Record<
  LinkVerdict | 'checking',
  BadgeAppearance
> = {
  checking: {
    title: 'Checking',
    message:
      'Looking for this link on our list of phishing, malware and scam sites…',
    icon: 'hourglass-empty',
    fillColor: 'neutralFill',
  },
  safe: {
    title: 'Safe',
    message:
      'Not on our list of phishing, malware and scam sites. New ones may not be listed yet.',
    icon: 'gpp-good',
    fillColor: 'successFill',
  },
  unsafe: {
    title: 'Unsafe',
    message: 'This link was reported for phishing, malware or a scam.',
    icon: 'gpp-bad',
    fillColor: 'errorFill',
  },
  unknown: {
    title: 'Unknown',
    message:
      "Couldn't check this link. Open it only if you trust where it came from.",
    icon: 'gpp-maybe',
    fillColor: 'warningFill',
  },
};

export default function SafetyBadge({
  verdict,
}: {
  verdict: keyof typeof APPEARANCES_BY_VERDICT;
}): ReactElement {
  const {title, message, icon, fillColor} = APPEARANCES_BY_VERDICT[verdict];
  const color = fillColor === 'warningFill' ? 'onWarningFill' : 'onFill';
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      <Row
        gap={4}
        style={[styles.badge, {backgroundColor: usePalette()[fillColor]}]}>
        <AppIcon name={icon} size={18} color={color} />
        <AppText variant="label" color={color}>
          {title}
        </AppText>
      </Row>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {gap: 8},
  badge: {
    alignSelf: 'flex-start',
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 4,
    borderRadius: 4,
  },
});
