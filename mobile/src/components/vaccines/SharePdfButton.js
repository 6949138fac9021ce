import { useLocale } from '../../hooks/useLocale.js';
import { useSharePdf } from '../../hooks/useSharePdf.js';
import { useToday } from '../../hooks/useToday.js';
import { buildVaccinationPdf } from '../../services/vaccinationPdf.js';
import IconButton from '../IconButton.js';

export default function SharePdfButton({ timeline, babyName }) {
  const locale = useLocale();
  const today = useToday();
  const { sharePdf, isSharing } = useSharePdf(buildVaccinationPdf);

  return (
    <IconButton
      icon="export-variant"
      label={locale.t('vaccines.pdf.share')}
      busy={isSharing}
      onPress={() => sharePdf({ ...locale, timeline, babyName, today })}
    />
  );
}
