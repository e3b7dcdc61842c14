import {
  Fragment,
  type KeyboardEvent,
  type ReactElement,
  startTransition,
  type UIEvent,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { FilterPanel } from './filter-panel';
import type { VirtualListProps } from './virtual-list';

/** Low enough that one batch of rows fills the window beneath the headers. */
const DEFAULT_ROW_HEIGHT = 100;
/** Rows are mounted this far below the visible ones, ahead of a fast scroll or the Tab key. */
const LOOKAHEAD_MARGIN = '100%';
/** Enough for the window and the lookahead at the start of a list. */
const START_BATCH_COUNT = 3;
/** At a lower scroll offset, the filter in the header is in view. */
const FILTER_SCROLL_OFFSET = 100;

/** How many leading `items` fit in `height`, and at least one. */
function countFittingRows<Item>(items: Item[], height: number, estimateRowHeight: (item: Item) => number): number {
  let totalHeight = 0;
  for (const [index, item] of items.entries()) {
    totalHeight += estimateRowHeight(item);
    if (totalHeight > height) return Math.max(1, index);
  }
  return items.length;
}

/** True for End outside a text field, and for Tab on the list's last control. */
function isMovingToEnd({ key, shiftKey, target, currentTarget }: KeyboardEvent): boolean {
  if (key === 'End') return !(target instanceof HTMLInputElement);
  if (key !== 'Tab' || shiftKey) return false;
  return target === [...currentTarget.querySelectorAll(':is(a, button, input):not([aria-hidden=true] *)')].at(-1);
}

/** A component, so that the rows of an unselected filter are created in a background render. */
function Rows<Item>({
  items,
  getKey,
  renderItem,
}: Pick<VirtualListProps<Item>, 'items' | 'getKey' | 'renderItem'>): ReactElement[] {
  return items.map((item, index) => <Fragment key={getKey(item)}>{renderItem(item, index)}</Fragment>);
}

/**
 * Mounts one screenful of rows, and more as the end comes near. FlashList recycles rows without reordering the DOM,
 * which the Tab key and screen readers follow, and FlatList measures every row after every change.
 */
export function VirtualList<Item>({
  items,
  filterKey,
  itemsByFilter,
  resetsScroll = false,
  estimateRowHeight = () => DEFAULT_ROW_HEIGHT,
  getKey,
  renderItem,
  header,
  placeholder,
  footer,
}: VirtualListProps<Item>): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const rowsRef = useRef<HTMLDivElement>(null);
  const sentinelRef = useRef<HTMLDivElement>(null);
  const { height: windowHeight } = useWindowDimensions();
  // A height and not a count of screens, so that rotating the device unmounts no row.
  const [mounted, setMounted] = useState({ filterKey, height: windowHeight });
  if (mounted.filterKey !== filterKey) setMounted({ filterKey, height: windowHeight });

  const hasMoreRows = countFittingRows(items, mounted.height, estimateRowHeight) < items.length;
  useEffect(() => {
    if (!hasMoreRows || !sentinelRef.current) return;
    // A list with no filter is paged and its rows are never replaced, so the End key and Find can have them all.
    const height = mounted.filterKey === undefined ? Infinity : mounted.height + windowHeight;
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.some(({ isIntersecting }) => isIntersecting))
          startTransition(() => setMounted({ ...mounted, height }));
      },
      { root: scrollerRef.current, rootMargin: LOOKAHEAD_MARGIN }
    );
    observer.observe(sentinelRef.current);
    return () => observer.disconnect();
  }, [mounted, windowHeight, hasMoreRows]);

  useLayoutEffect(() => {
    if (resetsScroll) scrollerRef.current?.scrollTo({ top: 0 });
  }, [filterKey, resetsScroll]);

  // Distant rows are unmounted on the way back to the filter, so that the next keystroke does not have to do it.
  function handleScroll({ currentTarget: { scrollTop, scrollHeight } }: UIEvent): void {
    const isFilterVisible = filterKey !== undefined && scrollTop < FILTER_SCROLL_OFFSET;
    const hasFocusedRow = rowsRef.current?.contains(document.activeElement);
    const height = START_BATCH_COUNT * windowHeight;
    // With less than twice as much, the observer might mount the same rows again.
    const hasDistantRows = Math.min(mounted.height, scrollHeight) > 2 * height;
    if (isFilterVisible && hasDistantRows && !hasFocusedRow) setMounted({ filterKey, height });
  }

  // React mounts the rows before the browser acts on the key.
  function handleKeyDown(event: KeyboardEvent): void {
    if (hasMoreRows && isMovingToEnd(event)) setMounted({ filterKey, height: Infinity });
  }

  function renderRows(rowItems: Item[], height: number): ReactElement {
    const fittingItems = rowItems.slice(0, countFittingRows(rowItems, height, estimateRowHeight));
    return <Rows items={fittingItems} getKey={getKey} renderItem={renderItem} />;
  }

  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      onScroll={handleScroll}
      onKeyDown={handleKeyDown}
      className="flex-1 overflow-y-auto overflow-x-hidden bg-page [contain:strict]"
    >
      {header}
      {/* In their own stacking context, the rows are not repainted when a chip in the header is pressed. */}
      <div ref={rowsRef} className="isolate">
        {itemsByFilter && filterKey !== undefined
          ? Object.entries({ ...itemsByFilter, [filterKey]: items }).map(([key, filterItems]) => (
              <FilterPanel key={key} isSelected={key === filterKey}>
                {renderRows(filterItems, key === filterKey ? mounted.height : windowHeight)}
              </FilterPanel>
            ))
          : renderRows(items, mounted.height)}
      </div>
      {items.length === 0 ? placeholder : null}
      <div ref={sentinelRef} />
      {footer}
    </div>
  );
}
