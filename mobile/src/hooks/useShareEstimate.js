import { useState } from 'react';
import { useServices } from '../context/CoreContext.js';
import { buildEstimatePage } from '../services/payments/estimatePage.js';
import { useAttempt } from './useAttempt.js';
import { useLocale } from './useLocale.js';
import { useToday } from './useToday.js';

/** Returns `shareEstimate({ inputs, result })`, which opens the share sheet with a PDF, and `isSharing`. */
export function useShareEstimate() {
  const { documents } = useServices();
  const locale = useLocale();
  const today = useToday();
  const attempt = useAttempt();
  const [isSharing, setIsSharing] = useState(false);

  async function shareEstimate(calculation) {
    setIsSharing(true);
    await attempt(() =>
      documents.sharePdf({ html: buildEstimatePage(calculation, locale, today), fileName: `botam-payments-${today}` }),
    );
    setIsSharing(false);
  }

  return { shareEstimate, isSharing };
}
