import { useState } from 'react';

interface PagedItems<Item> {
  visibleItems: Item[];
  hiddenCount: number;
  showMore: () => void;
}

/** Reveals a long list in steps, where the list sits inside a scroll view and cannot be virtualised. */
export function usePagedItems<Item>(items: readonly Item[], firstPageSize: number, pageSize = 40): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setVisibleCount(count => count + pageSize),
  };
}
