import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import List from '../../components/List.js';
import Placeholder from '../../components/Placeholder.js';
import Screen from '../../components/Screen.js';
import WriteState from '../../components/WriteState.js';
import { useCore } from '../../context/CoreContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../hooks/useOutbox.js';
import { useStage } from '../../hooks/useStage.js';
import { WRITE_KINDS } from '../../services/outbox/kinds.js';
import { isUnsent } from '../../services/outbox/policy.js';

/** Failed entries first. A day of ticks is one line, not fifty: they need nothing from her. */
function linesOf(entries) {
  const failed = entries.filter(({ state }) => state === 'failed');
  const rest = entries.filter(({ state }) => state !== 'failed');
  const isFirstOfKind = (entry) => rest.find(({ kind }) => kind === entry.kind) === entry;
  return [...failed, ...rest.filter((entry) => !WRITE_KINDS[entry.kind].isPrivate || isFirstOfKind(entry))];
}

export default function OutboxScreen() {
  const { t } = useLocale();
  const { sync } = useCore();
  const entries = useOutboxEntries(isUnsent);
  const isEnded = useStage().kind === 'ended';

  function renderEntry({ item }) {
    // The preview of 'changes' quotes checklists, which are hidden after a pregnancy has ended.
    const preview = isEnded && item.kind === 'changes' ? null : WRITE_KINDS[item.kind].preview?.(item.payload);
    return (
      <Card title={t(`writes.${item.kind}`)}>
        {preview ? <AppText selectable>{preview}</AppText> : null}
        <WriteState entry={item} />
      </Card>
    );
  }

  return (
    <Screen title={t('outbox.title')} scroll={false}>
      <List
        data={linesOf(entries)}
        renderItem={renderEntry}
        onRefresh={sync}
        empty={
          <Placeholder icon="cloud-check" tone="green" title={t('outbox.emptyTitle')} text={t('outbox.emptyText')} />
        }
      />
    </Screen>
  );
}
