import { useCallback, useState } from 'react';

const FIRST_PAGE_SIZE = 60;

/** How many records a long list builds rows for. Pass `increaseLimit` as the list's `onEndReached`. */
export function usePageLimit(recordCount: number): [limit: number, increaseLimit: () => void] {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  return [
    limit,
    useCallback(() => setLimit((current) => (current < recordCount ? current * 2 : current)), [recordCount]),
  ];
}
