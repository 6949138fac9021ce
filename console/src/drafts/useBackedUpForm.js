import { useEffect, useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDraftBackup } from './useDraftBackup.js';

const hasChanges = (values, defaultValues) =>
  Object.keys(values).some((name) => JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]));

/**
 * `useForm(formOptions)`, with every change copied to a local draft of `route`. A restored form also gets the default
 * values that it had, so the same fields are dirty. Call `removeLocalDraft` once the values are saved or discarded.
 */
export function useBackedUpForm({ route, kind, ...formOptions }) {
  const backup = useDraftBackup(route);
  const form = useForm({ ...formOptions, defaultValues: backup.restored?.base ?? formOptions.defaultValues });
  const { reset, subscribe } = form;

  useLayoutEffect(() => {
    if (backup.restored) reset(backup.restored.data, { keepDefaultValues: true, keepFieldsRef: true });
  }, [backup, reset]);

  useEffect(() => {
    function updateBackup({ values, defaultValues }) {
      if (hasChanges(values, defaultValues)) backup.write({ kind, base: defaultValues, data: values });
      else backup.remove();
    }
    return subscribe({ formState: { values: true }, callback: updateBackup });
  }, [backup, kind, subscribe]);

  return { form, removeLocalDraft: backup.remove };
}
