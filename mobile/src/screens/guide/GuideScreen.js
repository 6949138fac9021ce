import GuideContent from '../../components/guide/GuideContent.js';
import Screen from '../../components/Screen.js';
import { usePurgeDeletedEntries } from '../../hooks/useChecklists.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function GuideScreen() {
  const { t } = useLocale();
  // This screen stays mounted under the checklist screens, so the purge timer outlives them.
  usePurgeDeletedEntries();

  return (
    <Screen home title={t('tabs.guide')} scroll={false}>
      <GuideContent />
    </Screen>
  );
}
