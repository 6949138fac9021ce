import { useCore } from '../context/CoreContext.js';
import { useOnline } from '../hooks/useAccount.js';
import { useLibrary, useLibrarySyncing } from '../hooks/useLibrary.js';
import { useLocale } from '../hooks/useLocale.js';
import Steppe from './art/Steppe.js';
import Placeholder from './Placeholder.js';
import Spinner from './Spinner.js';

/**
 * Its children, unless the phone has nothing of `kind` and is still waiting for it. `title` and `text` may reword
 * the note on a missing signal.
 */
export default function LibraryState({ kind, title, text, children }) {
  const { t } = useLocale();
  const { sync } = useCore();
  const items = useLibrary(kind);
  const online = useOnline();
  const syncing = useLibrarySyncing();
  if (items.length > 0 || (online && !syncing)) return children;
  if (online) return <Spinner />;

  return (
    <Placeholder
      art={Steppe}
      title={title ?? t('common.offlineTitle')}
      text={text ?? t('common.offlineText')}
      action={{ label: t('common.retry'), busy: syncing, onPress: sync }}
    />
  );
}
