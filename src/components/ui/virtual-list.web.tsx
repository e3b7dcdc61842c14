import { Fragment, type ReactElement, startTransition, type UIEvent, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { VirtualListProps } from './virtual-list';

/** Low enough that one batch of rows fills the window beneath the headers. */
const DEFAULT_ROW_HEIGHT = 100;
/** Rows are mounted this far below the visible ones, ahead of a fast scroll or the Tab key. */
const LOOKAHEAD_MARGIN = '100%';
/** Enough for the window and the lookahead at the start of a list. */
const START_BATCH_COUNT = 3;

/**
 * Mounts one screenful of rows, and more as the end comes near. FlashList recycles rows without reordering the DOM,
 * which the Tab key and screen readers follow, and FlatList measures every row after every change.
 */
export function VirtualList<Item>({
  items,
  filterKey,
  estimatedRowHeight = DEFAULT_ROW_HEIGHT,
  getKey,
  renderItem,
  header,
  placeholder,
  footer,
}: VirtualListProps<Item>): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const sentinelRef = useRef<HTMLDivElement>(null);
  const { height } = useWindowDimensions();
  const batchSize = Math.max(1, Math.floor(height / estimatedRowHeight));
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

  // The filter is in the header. Distant rows are unmounted on the way back to it, so that it does not wait for that.
  function handleScroll({ currentTarget: { scrollTop } }: UIEvent): void {
    const rowCount = START_BATCH_COUNT * batchSize;
    const isAtFilter = filterKey !== undefined && scrollTop < estimatedRowHeight;
    if (isAtFilter && mounted.rowCount > rowCount) setMounted({ filterKey, rowCount });
  }

  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      onScroll={handleScroll}
      className="flex-1 overflow-y-auto overflow-x-hidden bg-page [contain:strict]"
    >
      {header}
      {/* In their own stacking context, the rows are not repainted when a chip in the header is pressed. */}
      <div className="isolate">
        {items.slice(0, mounted.rowCount).map((item, index) => (
          <Fragment key={getKey(item)}>{renderItem(item, index)}</Fragment>
        ))}
      </div>
      {items.length === 0 ? placeholder : null}
      <div ref={sentinelRef} />
      {footer}
    </div>
  );
}
