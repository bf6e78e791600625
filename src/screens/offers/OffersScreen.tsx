import {getRegionName, isSupportedRegion} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../components/layoutStyles';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import {useAppStore} from '../../context/RuntimeContext';
import type {TabScreenProps} from '../../navigation/types';
import CircularsSection from './circulars/CircularsSection';
import OfferFeed from './feed/OfferFeed';
import StoresSection from './storeLocator/StoresSection';
import TopTabs from './TopTabs';

const SECTIONS = [
  {value: 'offers', title: 'Offers', Content: OfferFeed},
  {value: 'circulars', title: 'Circulars', Content: CircularsSection},
  {value: 'stores', title: 'Stores', Content: StoresSection},
] as const;

export default function OffersScreen({
  navigation,
  route,
}: TabScreenProps<'Offers'>): ReactElement {
  const region = useAppStore('session', state => state.region);
  const selectedSection = route.params?.section ?? 'offers';
  // A section mounts when first opened and then stays mounted, so that it keeps its filters.
  const [mountedSections, setMountedSections] = useState([selectedSection]);
  if (!mountedSections.includes(selectedSection)) {
    setMountedSections([...mountedSections, selectedSection]);
  }

  return (
    <Screen>
      <TopTabs
        tabs={SECTIONS}
        selectedValue={selectedSection}
        onSelect={section => {
          Keyboard.dismiss();
          navigation.setParams({section});
        }}
      />
      {isSupportedRegion(region) ? (
        SECTIONS.filter(({value}) => mountedSections.includes(value)).map(
          ({value, Content}) => (
            <View
              key={value}
              style={
                value === selectedSection ? layoutStyles.fill : styles.hidden
              }>
              <Content key={region} />
            </View>
          ),
        )
      ) : (
        <ScrollContent>
          <StateView
            icon="public-off"
            title="Not in your region yet"
            message={`Offers, circulars and stores are available in the United States and Canada. Your region is ${getRegionName(region)}.`}
            action={{
              label: 'Change region',
              onPress: () => navigation.navigate('Region'),
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
