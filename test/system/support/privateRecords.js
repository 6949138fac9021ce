import { randomUUID } from 'node:crypto';
import { babyId, putRecord, saveCalculation, setActionDone, startWithBirth } from '@botam/domain';
import { createCalculation } from '@botam/domain/test/support/payments.js';
import { getVaccineRecordId } from '@botam/domain/vaccines/collections.js';
import { TODAY } from '../../../dev/standIns/testClock.js';

/** Appears in every free-text field of the private records. */
export const PRIVATE_TEXT = 'Жеке жазба';

export const buildChecklist = (id, text, now) =>
  putRecord('checklists', id, {
    text,
    translations: null,
    deletedBy: null,
    templateId: null,
    createdAt: now.toISOString(),
  });

export const buildChecklistItem = (id, checklistId, text) =>
  putRecord('checklistItems', id, {
    text,
    translations: null,
    deletedBy: null,
    checklistId,
    done: false,
    sortIndex: 0,
  });

/** Returns changes that create one record in every private collection. */
export function buildPrivateRecords(now) {
  const [pregnancyId, checklistId, vaccineId] = [randomUUID(), randomUUID(), randomUUID()];
  const firstBabyId = babyId(pregnancyId, 0);
  const label = { kk: PRIVATE_TEXT, ru: PRIVATE_TEXT };

  return [
    ...startWithBirth(
      pregnancyId,
      { birthDate: TODAY, dueDate: TODAY, babies: [{ name: PRIVATE_TEXT, sex: 'f' }] },
      now,
    ),
    setActionDone(pregnancyId, 'baby-0', true, TODAY),
    buildChecklist(checklistId, PRIVATE_TEXT, now),
    buildChecklistItem(randomUUID(), checklistId, PRIVATE_TEXT),
    putRecord('favouriteNames', randomUUID(), { createdAt: now.toISOString() }),
    putRecord('excludedAllergens', 'milk', { createdAt: now.toISOString() }),
    saveCalculation(randomUUID(), createCalculation(), now),
    putRecord('paymentReminders', randomUUID(), { kind: 'birth_grant', date: TODAY, nuclearZone: false, pregnancyId }),
    putRecord('vaccineRecords', getVaccineRecordId(firstBabyId, vaccineId, 'given'), {
      babyId: firstBabyId,
      vaccineId,
      state: 'given',
      date: TODAY,
      name: label,
      abbreviation: label,
    }),
  ];
}
