import {getScanKind, isLoyaltyCard} from '@cartpenny/domain';
import {useState, type ReactElement} from 'react';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import {layoutStyles} from '../../../components/layoutStyles';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import {useExclusiveAction} from '../../../hooks/useAction';
import type {Scan} from '../../../stores/scanStore';
import {
  findContentWarning,
  listContentFields,
  type FieldContent,
} from './contentFields';
import FieldRow from './FieldRow';
import ResultLayout from './ResultLayout';
import {useContentAction} from './useContentAction';

interface ContentResultProps {
  scan: Scan;
  content: FieldContent;
}

export default function ContentResult({
  scan,
  content,
}: ContentResultProps): ReactElement {
  const entries = [
    content,
    ...(('otherEntries' in content && content.otherEntries) || []),
  ];
  const [entryIndex, setEntryIndex] = useState(0);
  const [addedIndexes, setAddedIndexes] = useState<number[]>([]);
  const entry = entries[entryIndex]!;
  const fields =
    isLoyaltyCard(scan) && getScanKind(content) === 'text'
      ? [{label: 'Card number', value: scan.rawValue}]
      : listContentFields(entry);
  const warning = findContentWarning(entry);
  const {title, runAction} = useContentAction(entry, () =>
    setAddedIndexes(indexes => [...indexes, entryIndex]),
  );
  const [onPress, isLoading] = useExclusiveAction(runAction);
  const moveSelection = (offset: number): void =>
    setEntryIndex((entryIndex + offset + entries.length) % entries.length);

  return (
    <ResultLayout
      scan={scan}
      mainAction={
        addedIndexes.includes(entryIndex)
          ? {title: 'Added', icon: 'check', isDisabled: true, onPress}
          : {title, onPress, isLoading}
      }>
      {entries.length > 1 && (
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous"
            onPress={() => moveSelection(-1)}
          />
          <AppText
            variant="label"
            isCentered
            aria-live="polite"
            style={layoutStyles.fill}>
            {entryIndex + 1} of {entries.length} in this code
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next"
            onPress={() => moveSelection(1)}
          />
        </Row>
      )}
      {warning && <Notice tone="warning" message={warning} />}
      {fields.map((field, index) => (
        <FieldRow key={index} {...field} />
      ))}
    </ResultLayout>
  );
}
