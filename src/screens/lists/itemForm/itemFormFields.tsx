import {
  formatGtin,
  MAX_ITEM_QUANTITY,
  type ItemFormInput,
  type ItemFormOutput,
} from '@cartpenny/domain';
import {clamp} from 'es-toolkit/math/clamp';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import type {DialogFieldProps} from '../../../components/FormDialog';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Row from '../../../components/Row';

export type ItemFieldProps = DialogFieldProps<ItemFormInput, ItemFormOutput>;

export function QuantityField(fieldProps: ItemFieldProps): ReactElement {
  const {field} = useController({
    control: fieldProps.control,
    name: 'quantity',
  });
  const handleStep = (step: number): void => {
    const quantity = (Math.floor(Number(field.value)) || 0) + step;
    field.onChange(String(clamp(quantity, 1, MAX_ITEM_QUANTITY)));
  };
  return (
    <FormField
      {...fieldProps}
      name="quantity"
      label="Quantity"
      inputMode="numeric"
      selectTextOnFocus
      trailingElement={
        <Row gap={0}>
          <IconButton
            icon="remove-circle-outline"
            label="Decrease quantity"
            color="link"
            onPress={() => handleStep(-1)}
          />
          <IconButton
            icon="add-circle-outline"
            label="Increase quantity"
            color="link"
            onPress={() => handleStep(1)}
          />
        </Row>
      }
    />
  );
}

export function BarcodeField({control}: ItemFieldProps): ReactElement | null {
  const {field} = useController({control, name: 'barcode'});
  return field.value === null ? null : (
    <Row gap={0} style={styles.row}>
      <AppText style={layoutStyles.fill}>
        Barcode {formatGtin(field.value)}
      </AppText>
      <IconButton
        icon="close"
        label="Clear barcode"
        color="link"
        onPress={() => field.onChange(null)}
      />
    </Row>
  );
}

export function OrderField({
  control,
  itemIndex,
  itemCount,
}: ItemFieldProps & {itemIndex: number; itemCount: number}): ReactElement {
  const {field} = useController({control, name: 'rowOffset'});
  const targetIndex = itemIndex + field.value;
  return (
    <Row gap={0} style={styles.row}>
      <AppText aria-live="polite" style={layoutStyles.fill}>
        Item {targetIndex + 1} of {itemCount}
      </AppText>
      <IconButton
        icon="arrow-upward"
        label="Move up"
        color="link"
        disabled={targetIndex <= 0}
        onPress={() => field.onChange(field.value - 1)}
      />
      <IconButton
        icon="arrow-downward"
        label="Move down"
        color="link"
        disabled={targetIndex >= itemCount - 1}
        onPress={() => field.onChange(field.value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingRight: 4}});
