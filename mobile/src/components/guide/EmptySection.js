import { useCore } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import Steppe from '../art/Steppe.js';
import LibraryState from '../LibraryState.js';
import Placeholder from '../Placeholder.js';

/** The loading, offline or empty state of a section that has no library items of `kind` to show. */
export default function EmptySection({ kind, text }) {
  const { t } = useLocale();
  const { sync } = useCore();

  return (
    <LibraryState kind={kind}>
      <Placeholder
        art={Steppe}
        title={t('guide.emptyTitle')}
        text={text ?? t('guide.emptyText')}
        action={{ kind: 'tonal', label: t('guide.refresh'), onPress: sync }}
      />
    </LibraryState>
  );
}
