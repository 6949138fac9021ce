import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import AppText from '../AppText.js';

/** The size of a filtered list. The screen reader announces each change. */
export default function ResultCount({ text }) {
  useAnnouncement(text);

  return (
    <AppText variant="caption" tone="muted">
      {text}
    </AppText>
  );
}
