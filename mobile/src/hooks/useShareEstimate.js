import { buildEstimatePage } from '../services/payments/estimatePage.js';
import { useLocale } from './useLocale.js';
import { useSharePdf } from './useSharePdf.js';
import { useToday } from './useToday.js';

/** Returns `shareEstimate({ inputs, result })`, which opens the share sheet with a PDF, and `isSharing`. */
export function useShareEstimate() {
  const locale = useLocale();
  const today = useToday();
  const { sharePdf, isSharing } = useSharePdf((calculation) => ({
    html: buildEstimatePage(calculation, locale, today),
    fileName: `botam-payments-${today}`,
  }));

  return { shareEstimate: sharePdf, isSharing };
}
