import {
  getItemKey,
  parseItemEntry,
  suggestItems,
  type ListItem,
  type NewListItem,
} from '@cartpenny/domain';
import {useMemo, type ReactElement} from 'react';
import ActionPill from '../../../components/ActionPill';
import ChipScroller from '../../../components/ChipScroller';
import {useAppStore} from '../../../context/RuntimeContext';

const MAX_SUGGESTION_COUNT = 8;
/** A longer draft is pasted text, which needs no completion. */
const MAX_COMPLETED_DRAFT_LENGTH = 500;

interface ItemSuggestionsProps {
  draft: string;
  items: ListItem[];
  /** Receives the draft's items, with the last one completed. */
  onSelect(newItems: NewListItem[]): void;
}

/** Completes the item that is being typed. With an empty draft, it offers past items that are not on the list. */
export default function ItemSuggestions({
  draft,
  items,
  onSelect,
}: ItemSuggestionsProps): ReactElement | null {
  const pastItemTexts = useAppStore('lists', state => state.pastItemTexts);
  const {knownTexts, missingTexts} = useMemo(() => {
    const texts = [...pastItemTexts, ...items.map(({text}) => text)];
    const uncheckedKeys = new Set(
      items.filter(item => !item.checked).map(({text}) => getItemKey(text)),
    );
    return {
      knownTexts: texts,
      missingTexts: texts.filter(text => !uncheckedKeys.has(getItemKey(text))),
    };
  }, [items, pastItemTexts]);
  if (draft.length > MAX_COMPLETED_DRAFT_LENGTH) {
    return null;
  }

  const earlierItems = parseItemEntry(draft);
  const typedItem = earlierItems.pop();
  const suggestions = suggestItems(
    typedItem?.text ?? '',
    typedItem ? knownTexts : missingTexts,
    MAX_SUGGESTION_COUNT,
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipScroller>
      {suggestions.map(text => (
        <ActionPill
          key={text}
          icon="add"
          title={text}
          label={`Add ${text}`}
          onPress={() => onSelect([...earlierItems, {...typedItem, text}])}
        />
      ))}
    </ChipScroller>
  );
}
