import { useRef } from 'react';

/** Like `form.handleSubmit(onValid)`, but ignores a submit while the previous one is pending. */
export function useSingleSubmit(form, onValid) {
  const isPending = useRef(false);

  return async function handleSubmit() {
    if (isPending.current) return;
    isPending.current = true;
    try {
      await form.handleSubmit(onValid)();
    } finally {
      isPending.current = false;
    }
  };
}
