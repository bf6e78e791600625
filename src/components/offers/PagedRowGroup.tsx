import {useState, type ReactElement} from 'react';
import AppButton from '../AppButton';
import RowGroup from '../RowGroup';

interface PagedRowGroupProps<Item> {
  title: string;
  items: Item[];
  pageSize: number;
  /** Must return an element with a key. */
  renderItem(item: Item): ReactElement;
}

/** A RowGroup that reveals its rows a page at a time; nothing if there are no items. */
export default function PagedRowGroup<Item>({
  title,
  items,
  pageSize,
  renderItem,
}: PagedRowGroupProps<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <AppButton
          type="clear"
          title={`Show more (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </RowGroup>
  );
}
