import { randomUUID } from 'node:crypto';
import { patchProfile, startPregnancy, startWithBirth } from '@botam/domain';

/**
 * Returns the record changes for a pregnancy (`dueDate`) or a birth (`birthDate`, and `babies` as a list of names).
 * The remaining fields patch the profile.
 */
export function createStageChanges({ dueDate = null, birthDate, babies = [''], ...profile }, now) {
  const changes = [];
  if (birthDate) {
    const birth = { birthDate, dueDate, babies: babies.map((name) => ({ name, sex: 'unset' })) };
    changes.push(...startWithBirth(randomUUID(), birth, now));
  } else if (dueDate) {
    changes.push(startPregnancy(randomUUID(), dueDate, now));
  }
  if (Object.keys(profile).length > 0) changes.push(patchProfile(profile));
  return changes;
}
