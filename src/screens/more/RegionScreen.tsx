import {
  getRegionName,
  isCashBackRegion,
  isSupportedRegion,
  listRegionNames,
  REGIONS,
  SUPPORTED_REGIONS,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import OfflineBanner from '../../components/OfflineBanner';
import OptionList, {type Option} from '../../components/OptionList';
import Screen from '../../components/Screen';
import {useAppStore} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {StackScreenProps} from '../../navigation/types';

function createRegionOption(region: string): Option<string> {
  return {
    value: region,
    title: getRegionName(region),
    searchText: listRegionNames(region).join(' '),
  };
}

function listRegionOptions(): Option<string>[] {
  const supportedOptions = SUPPORTED_REGIONS.map(region => ({
    ...createRegionOption(region),
    subtitle: isCashBackRegion(region)
      ? 'Cash back, coupons and circulars'
      : 'Coupons and circulars',
  }));
  const otherOptions = REGIONS.filter(region => !isSupportedRegion(region)).map(
    createRegionOption,
  );
  const {compare} = new Intl.Collator('en');
  return [
    ...supportedOptions,
    ...otherOptions.sort((left, right) => compare(left.title, right.title)),
  ];
}

export default function RegionScreen({
  navigation,
}: StackScreenProps<'Region'>): ReactElement {
  const {
    user,
    region: currentRegion,
    changeRegion,
  } = useAppStore('session', state => state);
  const options = useMemo(() => listRegionOptions(), []);

  const [handleSelect] = useExclusiveAction(async (region: string) => {
    await changeRegion(region);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen>
      {user && <OfflineBanner message="Connect to change your region." />}
      <OptionList
        options={options}
        selectedValue={currentRegion}
        searchLabel="Search countries"
        onSelect={handleSelect}
      />
    </Screen>
  );
}
