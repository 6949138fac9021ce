import { useState } from 'react';
import { useServices } from '../../context/CoreContext.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useToday } from '../../hooks/useToday.js';
import { buildVaccinationPdf } from '../../services/vaccinationPdf.js';
import IconButton from '../IconButton.js';

export default function SharePdfButton({ timeline, babyName }) {
  const locale = useLocale();
  const { documents } = useServices();
  const attempt = useAttempt();
  const today = useToday();
  const [isSharing, setIsSharing] = useState(false);

  async function handlePress() {
    setIsSharing(true);
    await attempt(() => documents.sharePdf(buildVaccinationPdf({ ...locale, timeline, babyName, today })));
    setIsSharing(false);
  }

  return (
    <IconButton icon="export-variant" label={locale.t('vaccines.pdf.share')} busy={isSharing} onPress={handlePress} />
  );
}
