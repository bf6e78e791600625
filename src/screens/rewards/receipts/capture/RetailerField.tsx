import {CASH_BACK_REGION} from '@cartpenny/domain';
import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import AppIcon from '../../../../components/AppIcon';
import AppText from '../../../../components/AppText';
import BottomSheet from '../../../../components/BottomSheet';
import {layoutStyles} from '../../../../components/layoutStyles';
import OptionList from '../../../../components/OptionList';
import Touchable from '../../../../components/Touchable';
import {useAppStore} from '../../../../context/RuntimeContext';
import {useAction} from '../../../../hooks/useAction';

interface RetailerChoice {
  retailerId: string | null;
  /** True once the shopper has chosen, when a null `retailerId` means an unlisted retailer. */
  isEntered: boolean;
}

export function RetailerPicker({
  retailerId,
  isEntered,
  onChange,
}: RetailerChoice & {
  onChange(retailerId: string | null): unknown;
}): ReactElement {
  const styles = useStyles();
  const retailers = useAppStore('offers', state => state.retailers);
  const [isOpen, setIsOpen] = useState(false);
  const retailerName =
    retailers.find(({id}) => id === retailerId)?.name ??
    (isEntered ? 'Other store' : undefined);

  const handleSelect = useAction((selectedId: string | null) => {
    setIsOpen(false);
    return onChange(selectedId);
  });

  return (
    <View>
      <AppText variant="label" color="secondaryText">
        Store
      </AppText>
      <Touchable
        aria-label={`Store: ${retailerName ?? 'Optional'}`}
        style={styles.field}
        onPress={() => setIsOpen(true)}>
        <AppIcon name="storefront" color="link" />
        <AppText
          variant="large"
          color={retailerName ? 'text' : 'secondaryText'}
          style={layoutStyles.fill}>
          {retailerName ?? 'Optional'}
        </AppText>
        <AppIcon name="expand-more" />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title="Where did you shop?"
          onClose={() => setIsOpen(false)}>
          <OptionList
            options={[
              ...retailers
                .filter(({regions}) => regions.includes(CASH_BACK_REGION))
                .map(({id, name}) => ({value: id, title: name})),
              {value: null, title: "My store isn't listed"},
            ]}
            selectedValue={isEntered ? retailerId : (retailerId ?? undefined)}
            searchLabel="Search stores"
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </View>
  );
}

export default function RetailerField({
  receiptId,
  ...choice
}: RetailerChoice & {receiptId: string}): ReactElement {
  const enterValues = useAppStore('receipts', state => state.enterValues);
  return (
    <RetailerPicker
      {...choice}
      onChange={retailerId => enterValues(receiptId, {retailerId})}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 16,
    borderBottomWidth: 1,
    borderColor: colors.secondaryText,
  },
}));
