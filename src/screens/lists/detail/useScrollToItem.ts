import {useEffect, useRef, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import {useAction} from '../../../hooks/useAction';
import type {ListCell} from './listCells';

/** Lets the list measure newly rendered cells. */
const LAYOUT_DELAY_MS = 60;
/** Reaching an unmeasured cell renders every cell before it, so the list stays where it is for a more distant one. */
export const MAX_SCROLLED_CELL_COUNT = 30;

interface ScrollProps extends Pick<
  FlatListProps<ListCell>,
  'onScrollToIndexFailed'
> {
  ref: RefObject<FlatList<ListCell> | null>;
}

/** Returns the list props that bring the last of `itemIds` into view whenever `itemIds` changes. */
export function useScrollToItem(
  cells: ListCell[],
  itemIds: string[] | null,
): ScrollProps {
  const listRef = useRef<FlatList<ListCell>>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scrollToItem = useAction(() => {
    const index = cells.findIndex(
      ({key}) => key === itemIds?.[itemIds.length - 1],
    );
    if (index >= 0) {
      listRef.current?.scrollToIndex({index, viewPosition: 0.5});
    }
  });
  useEffect(() => {
    timerRef.current = itemIds
      ? setTimeout(scrollToItem, LAYOUT_DELAY_MS)
      : undefined;
    return () => clearTimeout(timerRef.current);
  }, [itemIds, scrollToItem]);

  return {
    ref: listRef,
    onScrollToIndexFailed({
      index,
      averageItemLength,
      highestMeasuredFrameIndex,
    }) {
      if (index - highestMeasuredFrameIndex > MAX_SCROLLED_CELL_COUNT) {
        return;
      }
      listRef.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
      timerRef.current = setTimeout(scrollToItem, LAYOUT_DELAY_MS);
    },
  };
}
