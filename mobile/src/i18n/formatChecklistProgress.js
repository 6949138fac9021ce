export function formatChecklistProgress(t, { doneCount, items }) {
  if (items.length === 0) return t('checklists.empty');
  if (doneCount === items.length) return t('checklists.complete');
  return t('checklists.progress', { done: doneCount, total: items.length });
}
