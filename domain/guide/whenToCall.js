/** The article key of each "When to call" topic. `recovery` follows an ended pregnancy and mentions no baby. */
export const CALL_TOPIC_KEYS = {
  pregnancy: 'when-to-call-pregnancy',
  mother: 'when-to-call-mother',
  baby: 'when-to-call-baby',
  recovery: 'when-to-call-recovery',
};

/** Returns the topics available at `stage`, most relevant first. */
export function listCallTopics(stage) {
  if (stage.kind === 'ended') return ['recovery'];
  if (stage.kind === 'baby') return ['baby', 'mother', 'pregnancy'];
  return ['pregnancy', 'mother', 'baby'];
}

export const isCallTopicArticle = (article) => Object.values(CALL_TOPIC_KEYS).includes(article.key);
