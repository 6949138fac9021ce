import { putRecord } from '../account/changes.js';
import { stageOf } from '../journey/stage.js';
import { findRelatedStage } from './relatedStage.js';

export const saveCalculation = (id, { inputs, result }, now) =>
  putRecord('calculations', id, {
    inputs,
    result,
    ruleVersion: result.ruleVersions.at(-1),
    createdAt: now.toISOString(),
  });

/** Lists the saved calculations, newest first. Those of an ended pregnancy stay hidden during a later one too. */
export function listVisibleCalculations(records, today) {
  if (stageOf(records, today).kind === 'ended') return [];
  return Object.values(records.calculations)
    .filter(({ inputs }) => findRelatedStage(records, inputs, today).kind !== 'ended')
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Whether two calculations have equal inputs and rule versions, and therefore equal results. */
export const isSameCalculation = (first, second) =>
  Object.entries(first.inputs).every(([name, value]) => second.inputs[name] === value) &&
  first.result.ruleVersions.join() === second.result.ruleVersions.join();
