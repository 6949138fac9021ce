import {
  buildFormValues,
  CONTENT_KINDS,
  DRAFT_SCHEMAS,
  listDifferences,
  mergeDrafts,
  normalizeDraft,
} from '@botam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createDraftBackup } from '../../drafts/localDrafts.js';
import { useDraftBackup } from '../../drafts/useDraftBackup.js';

/**
 * The state of the editor at `route`. `item` is the latest version on the server, `base` is the version that the
 * form was filled from, and `data` is the form's content. Every change is copied to a local draft.
 */
export function useEditorForm({ kind, route, item }) {
  const backup = useDraftBackup(route);
  const initial = backup.restored ?? { base: item, data: item.data };
  const [base, setBase] = useState(initial.base);
  const [formOptions] = useState(() => ({
    defaultValues: buildFormValues(kind, initial.data),
    resolver: zodResolver(DRAFT_SCHEMAS[kind].pipe(CONTENT_KINDS[kind].schema)),
    mode: 'onTouched',
  }));
  const form = useForm(formOptions);
  const values = useWatch({ control: form.control });
  const data = useMemo(() => normalizeDraft(kind, values), [kind, values]);

  const isDifferent = (first, second) => listDifferences(kind, first, second).length > 0;
  const hasChanges = isDifferent(base.data, data);
  const isOutdated = item.version > base.version;
  const hasConflict = isOutdated && hasChanges && isDifferent(base.data, item.data) && isDifferent(item.data, data);

  function resetForm(nextBase, nextData) {
    setBase(nextBase);
    form.reset(buildFormValues(kind, nextData));
  }

  const mergeLatest = () => resetForm(item, mergeDrafts(kind, { base: base.data, local: data, remote: item.data }));

  useEffect(() => {
    if (isOutdated && !hasConflict) mergeLatest();
  });

  useEffect(() => {
    if (hasChanges) backup.write({ kind, base, data });
    else backup.remove();
  }, [backup, hasChanges, kind, base, data]);

  return {
    form,
    base,
    data,
    hasChanges,
    hasConflict,
    mergeLatest,
    discardChanges: () => resetForm(base, base.data),
    removeLocalDraft: backup.remove,

    /** Drops empty list rows, then shows the field errors and focuses the first. Resolves to whether there are none. */
    validate() {
      const listNames = Object.keys(data).filter((name) => Array.isArray(data[name]));
      for (const name of listNames) {
        if (data[name].length < values[name].length) form.setValue(name, data[name]);
      }
      return new Promise((resolve) => {
        form.handleSubmit(
          () => resolve(true),
          () => resolve(false),
        )();
      });
    },

    /** Leaves the form as it is, so that text typed during the request stays as an unsaved change. */
    markSaved(saved) {
      const currentData = normalizeDraft(kind, form.getValues());
      // A new item continues in another form, at the route of its id.
      const nextBackup = saved.id === item.id ? backup : createDraftBackup(`/${kind}/${saved.id}`);
      backup.remove();
      if (isDifferent(saved.data, currentData)) nextBackup.write({ kind, base: saved, data: currentData });
      if (saved.id === item.id) setBase(saved);
    },
  };
}
