import {
  isCashBackRegion,
  isSupportedRegion,
  TINTS_BY_AISLE,
  type Palette,
} from '@cartpenny/domain';
import type {ReactElement} from 'react';
import {
  Image,
  ScrollView,
  StyleSheet,
  View,
  type ImageSourcePropType,
} from 'react-native';
import welcomeImage from '../../assets/welcome.png';
import AppIcon, {type IconName} from '../../components/AppIcon';
import AppText from '../../components/AppText';
import {layoutStyles} from '../../components/layoutStyles';
import Row from '../../components/Row';
import {useAppStore} from '../../context/RuntimeContext';
import {MAX_HEADER_TEXT_SCALE} from '../../context/theme';

interface Feature {
  title: string;
  description: string;
  icon: IconName;
  color: keyof Palette;
  tint: string;
  isAvailable?(region: string): boolean;
}

const FEATURES: Feature[] = [
  {
    title: 'Share your lists',
    description: 'They work with no signal',
    icon: 'checklist',
    color: 'link',
    tint: TINTS_BY_AISLE.dairy,
  },
  {
    title: 'See where to shop',
    description: "This week's sales and coupons",
    icon: 'local-offer',
    color: 'error',
    tint: TINTS_BY_AISLE.meat,
    isAvailable: isSupportedRegion,
  },
  {
    title: 'Scan any product',
    description: 'Check allergens and nutrition',
    icon: 'qr-code-scanner',
    color: 'warning',
    tint: TINTS_BY_AISLE.bakery,
  },
  {
    title: 'Get cash back',
    description: 'From a photo of your receipt',
    icon: 'payments',
    color: 'success',
    tint: TINTS_BY_AISLE.produce,
    isAvailable: isCashBackRegion,
  },
];

export default function IntroductionStep(): ReactElement {
  const region = useAppStore('session', state => state.region);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.illustration}>
        <Image
          source={welcomeImage as ImageSourcePropType}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
      <View>
        <AppText
          variant="display"
          color="link"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
          isCentered>
          Cartpenny
        </AppText>
        <AppText variant="large" isCentered>
          One app for the whole grocery trip
        </AppText>
      </View>
      <View style={styles.features}>
        {FEATURES.filter(({isAvailable}) => isAvailable?.(region) ?? true).map(
          ({title, description, icon, color, tint}) => (
            <Row key={title} accessible gap={12}>
              <View style={[styles.icon, {backgroundColor: tint}]}>
                <AppIcon name={icon} color={color} />
              </View>
              <View style={layoutStyles.shrink}>
                <AppText variant="title">{title}</AppText>
                <AppText color="secondaryText">{description}</AppText>
              </View>
            </Row>
          ),
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 16,
    paddingBottom: 20,
  },
  illustration: {flexGrow: 1, minHeight: 140, maxHeight: 270},
  image: {position: 'absolute', width: '100%', height: '100%'},
  features: {alignSelf: 'center', maxWidth: '100%', gap: 14},
  icon: {
    width: 44,
    height: 44,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
