import {ALLERGENS, type AllergenId} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAllergenIds} from '../../../components/allergens/useAllergenIds';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StatusLabel from '../../../components/StatusLabel';
import type {StatusAppearance} from '../../../components/tones';
import {useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';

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
  const allergenIds = useAllergenIds();
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const handleToggle = useAction((toggledId: AllergenId) =>
    updateSettings({
      allergenIds: allergenIds.includes(toggledId)
        ? allergenIds.filter(id => id !== toggledId)
        : [...allergenIds, toggledId],
    }),
  );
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
          <Row isWrapping style={styles.chips}>
            {ALLERGENS.map(({id, label}) => (
              <ChoiceChip
                key={id}
                role="checkbox"
                title={label}
                icon={allergenIds.includes(id) ? 'check' : 'add'}
                isSelected={allergenIds.includes(id)}
                onPress={() => handleToggle(id)}
              />
            ))}
          </Row>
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

const styles = StyleSheet.create({chips: {rowGap: 0}});
