import { CALL_TOPIC_KEYS } from './whenToCall.js';

/** Every Guide item except the recovery article is baby content, so an ended pregnancy shows only that article. */
export function filterVisibleItems(items, stageKind) {
  if (stageKind === 'ended') return items.filter(({ key }) => key === CALL_TOPIC_KEYS.recovery);
  return items.filter(({ key }) => key !== CALL_TOPIC_KEYS.recovery);
}
