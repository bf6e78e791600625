import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import AllergenChips from '../../../components/allergens/AllergenChips';
import AppText from '../../../components/AppText';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StatusLabel from '../../../components/StatusLabel';
import type {StatusAppearance} from '../../../components/tones';

const LEGEND_ENTRIES: (StatusAppearance & {description: string})[] = [
  {
    title: 'Contains',
    tone: 'error',
    icon: 'report',
    description: 'It, or something made from it, is an ingredient.',
  },
  {
    title: 'May contain',
    tone: 'error',
    icon: 'warning-amber',
    description: 'The label warns of traces, or an ingredient often has it.',
  },
  {
    title: 'None listed',
    tone: 'info',
    description: "Our data doesn't mention it. It could still be there.",
  },
  {
    title: 'No data',
    tone: 'warning',
    description: "We couldn't check this product.",
  },
];

export default function AllergensScreen(): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <Card>
          <AppText variant="title" role="heading">
            What do you need to avoid?
          </AppText>
          <AppText color="secondaryText">
            We flag these on scans, products and offers. Your choices stay on
            this phone.
          </AppText>
          <AllergenChips />
        </Card>
        <Card>
          <AppText variant="title" role="heading">
            What the alerts mean
          </AppText>
          {LEGEND_ENTRIES.map(({description, ...appearance}) => (
            <View key={appearance.title}>
              <StatusLabel {...appearance} />
              <AppText color="secondaryText">{description}</AppText>
            </View>
          ))}
          <Notice
            tone="warning"
            message="Product data comes from Open Food Facts volunteers and can be wrong or out of date. Always check the package."
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
