import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import type {Option} from '../../components/OptionList';
import Touchable from '../../components/Touchable';

interface TopTabsProps<Value> {
  tabs: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** The header strip of a tab that has sections. */
export default function TopTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.strip, {paddingTop: useSafeAreaInsets().top}]}>
      {tabs.map(({value, title}) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          style={[styles.tab, value === selectedValue && styles.selectedTab]}
          onPress={() => onSelect(value)}>
          <AppText
            variant="title"
            color={value === selectedValue ? 'link' : 'secondaryText'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: {borderColor: colors.link},
}));
