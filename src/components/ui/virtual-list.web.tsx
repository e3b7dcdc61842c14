import { Fragment, type ReactElement, startTransition, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { VirtualListProps } from './virtual-list';

/** Low enough that one batch of rows fills the window beneath the headers. */
const ESTIMATED_ROW_HEIGHT = 100;
/** Rows are mounted this far below the visible ones, ahead of a fast scroll or the Tab key. */
const LOOKAHEAD_MARGIN = '200%';

/**
 * Mounts one screenful of rows, and more as the end comes near. FlashList recycles rows without reordering the DOM,
 * which the Tab key and screen readers follow, and FlatList measures every row after every change.
 */
export function VirtualList<Item>({
  items,
  filterKey,
  getKey,
  renderItem,
  header,
  placeholder,
  footer,
}: VirtualListProps<Item>): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const sentinelRef = useRef<HTMLDivElement>(null);
  const { height } = useWindowDimensions();
  const batchSize = Math.max(1, Math.floor(height / ESTIMATED_ROW_HEIGHT));
  const [mounted, setMounted] = useState({ filterKey, rowCount: batchSize });
  if (mounted.filterKey !== filterKey) setMounted({ filterKey, rowCount: batchSize });

  const hasMoreRows = mounted.rowCount < items.length;
  useEffect(() => {
    if (!hasMoreRows || !sentinelRef.current) return;
    // A list with no filter is paged and its rows are never replaced, so the End key and Find can have them all.
    const rowCount = mounted.filterKey === undefined ? Infinity : mounted.rowCount + batchSize;
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.some(({ isIntersecting }) => isIntersecting))
          startTransition(() => setMounted({ ...mounted, rowCount }));
      },
      { root: scrollerRef.current, rootMargin: LOOKAHEAD_MARGIN }
    );
    observer.observe(sentinelRef.current);
    return () => observer.disconnect();
  }, [mounted, batchSize, hasMoreRows]);

  return (
    <div ref={scrollerRef} tabIndex={0} className="flex-1 overflow-y-auto overflow-x-hidden bg-page [contain:strict]">
      {header}
      {items.slice(0, mounted.rowCount).map((item, index) => (
        <Fragment key={getKey(item)}>{renderItem(item, index)}</Fragment>
      ))}
      {items.length === 0 ? placeholder : null}
      <div ref={sentinelRef} />
      {footer}
    </div>
  );
}
