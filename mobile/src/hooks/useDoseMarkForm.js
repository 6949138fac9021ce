import { buildDoseMarkChanges, createDoseMarkSchema, toTypedDate } from '@botam/domain';
import { useDraftForm } from './useDraftForm.js';
import { useRecords } from './useRecords.js';
import { useStage } from './useStage.js';
import { useToday } from './useToday.js';
import { useSaveMarks } from './useVaccines.js';

/** Prefills the recorded date of a marked dose. A dose that was given on an unknown day gets an empty field. */
function getDefaultDates({ status, date, isTentative }, today) {
  const typedDate = date ? toTypedDate(date) : '';
  if (status === 'given') return { givenOn: typedDate, postponedTo: '' };
  return {
    givenOn: status === 'unmarked' ? typedDate : toTypedDate(today),
    postponedTo: status === 'postponed' && !isTentative ? typedDate : '',
  };
}

/** Returns `{ control, submit }` for the mark form of `visit`, with `doseIds` and `state` preselected. */
export function useDoseMarkForm({ baby, visit, doseIds, state, onSaved }) {
  const today = useToday();
  const { hiddenBabies } = useStage();
  const vaccineRecords = useRecords('vaccineRecords');
  const saveMarks = useSaveMarks();

  const firstDose = visit.doses.find(({ id }) => doseIds.includes(id)) ?? visit.doses[0];
  // The key changes when a sibling is hidden, so that a restored draft never selects that baby.
  const draftKey = ['dose-mark', baby.id, state, ...doseIds, ...hiddenBabies.map(({ id }) => id)].join(':');
  const { form, dropDraft } = useDraftForm(
    draftKey,
    createDoseMarkSchema({ doses: visit.doses, birthDate: baby.birthDate, today }),
    { state, doseIds, babyIds: [baby.id], ...getDefaultDates(firstDose, today) },
  );

  const submit = form.handleSubmit(async (values) => {
    const changes = buildDoseMarkChanges({
      vaccineRecords,
      babyIds: values.babyIds,
      doses: visit.doses.filter(({ id }) => values.doseIds.includes(id)),
      state: values.state,
      date: values.givenOn ?? values.postponedTo ?? null,
    });
    if (!(await saveMarks(changes))) return;
    dropDraft();
    onSaved();
  });

  return { control: form.control, submit };
}
