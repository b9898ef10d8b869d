import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect, useRef } from 'react';

import type { ListRow } from './list-rows';

/** The first pass mounts and measures the rows on the way, so only the second knows where to stop. */
async function scrollToNewest(list: FlashListRef<ListRow>): Promise<void> {
  const index = list.props.data?.findIndex(
    (row) => row.kind === 'preset' && row.preset.source === 'user',
  );
  const target = { index: index ?? -1, viewPosition: 0.5, animated: false };
  await list.scrollToIndex(target);
  await list.scrollToIndex(target);
}

/**
 * Brings a preset that was added while the list was behind into view, past any search.
 * `count` is null until the presets have been read.
 */
export function useRevealAdded(
  list: RefObject<FlashListRef<ListRow> | null>,
  count: number | null,
  query: string,
  setQuery: (query: string) => void,
): void {
  const isFocused = useIsFocused();
  const seen = useRef(count);
  useEffect(() => {
    if (!isFocused) return;
    const wasAdded = seen.current !== null && count !== null && count > seen.current;
    if (wasAdded && query !== '') return setQuery('');
    seen.current = count;
    if (wasAdded && list.current) void scrollToNewest(list.current);
  }, [isFocused, count, query, setQuery, list]);
}
