import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import Sheet from '../Sheet.js';
import BanNote from './BanNote.js';
import ReportForm from './ReportForm.js';
import ReportResult from './ReportResult.js';

/** Reports a post, or a problem with a room. Open it for a signed-in user only (see useGate). */
export default function ReportSheet({ targetType, targetId, onDismiss }) {
  const { t } = useLocale();
  const { banned } = useProfile();
  const [queuedReport, setQueuedReport] = useState(null);

  function renderContent() {
    if (banned) return <BanNote />;
    if (queuedReport) return <ReportResult {...queuedReport} onDone={onDismiss} />;
    return <ReportForm targetType={targetType} targetId={targetId} onQueued={setQueuedReport} />;
  }

  return (
    <Sheet title={t(`report.titles.${targetType}`)} onDismiss={onDismiss}>
      {renderContent()}
    </Sheet>
  );
}
