import { useState } from 'react';
import { useServices } from '../context/CoreContext.js';
import { useAttempt } from './useAttempt.js';

/** Returns `isSharing` and `sharePdf(source)`, which shares the `{ html, fileName }` that `buildDocument` returns. */
export function useSharePdf(buildDocument) {
  const { documents } = useServices();
  const attempt = useAttempt();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf(source) {
    setIsSharing(true);
    await attempt(() => documents.sharePdf(buildDocument(source)));
    setIsSharing(false);
  }

  return { sharePdf, isSharing };
}
