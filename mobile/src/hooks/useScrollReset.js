import { useEffect, useRef } from 'react';

/** Returns a ref for a List, which scrolls to the top whenever `resetKey` changes. */
export function useScrollReset(resetKey) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return listRef;
}
