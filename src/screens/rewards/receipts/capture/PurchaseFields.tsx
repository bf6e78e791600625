import {
  addCalendarDays,
  formatTypedDate,
  parseTypedDate,
  RECEIPT_WINDOW_DAYS,
  type CalendarDate,
} from '@cartpenny/domain';
import dayjs from 'dayjs';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import BottomSheet from '../../../../components/BottomSheet';
import ChoiceChip from '../../../../components/ChoiceChip';
import FormField from '../../../../components/FormField';
import IconButton from '../../../../components/IconButton';
import OptionList from '../../../../components/OptionList';
import Row from '../../../../components/Row';
import type {DraftFormControl} from './useDraftForm';

const RECENT_DAY_TITLES = ['Today', 'Yesterday'];
const MAX_TEXT_LENGTH = 40;

export default function PurchaseFields({
  form: {control, setValue},
  saveField,
  today,
}: DraftFormControl & {today: CalendarDate}): ReactElement {
  const [isDayListOpen, setIsDayListOpen] = useState(false);
  const selectedDate = parseTypedDate(
    useWatch({control, name: 'purchaseDate'}),
    today,
  );
  const dayOptions = Array.from(
    {length: RECEIPT_WINDOW_DAYS + 1},
    (_value, dayCount) => {
      const value = addCalendarDays(today, -dayCount);
      const title =
        RECENT_DAY_TITLES[dayCount] ?? dayjs(value).format('dddd, MMM D');
      return {value, title};
    },
  );

  const handleSelect = (date: CalendarDate): void => {
    const text = formatTypedDate(date);
    setIsDayListOpen(false);
    setValue('purchaseDate', text, {shouldValidate: true});
    saveField('purchaseDate', text);
  };

  return (
    <>
      <View>
        <FormField
          control={control}
          name="purchaseDate"
          label="Purchase date"
          icon="event"
          placeholder="MM/DD/YYYY"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          maxLength={MAX_TEXT_LENGTH}
          trailingElement={
            <IconButton
              icon="expand-more"
              label="Choose another day"
              onPress={() => setIsDayListOpen(true)}
            />
          }
          onChangeText={text => saveField('purchaseDate', text)}
        />
        <Row isWrapping role="radiogroup" aria-label="Recent days">
          {dayOptions.slice(0, RECENT_DAY_TITLES.length).map(option => (
            <ChoiceChip
              key={option.value}
              title={option.title}
              isSelected={option.value === selectedDate}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </Row>
      </View>
      <FormField
        control={control}
        name="total"
        label="Total"
        icon="attach-money"
        placeholder="Optional"
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={text => saveField('total', text)}
      />
      {isDayListOpen && (
        <BottomSheet
          title="When did you shop?"
          onClose={() => setIsDayListOpen(false)}>
          <OptionList
            options={dayOptions}
            selectedValue={selectedDate ?? undefined}
            isSearchable={false}
            onSelect={handleSelect}
          />
        </BottomSheet>
      )}
    </>
  );
}
