import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useCore } from '../context/CoreContext.js';
import { useAccount } from './useAccount.js';

/**
 * A form on a schema whose values survive Back and a restart, under `key` in her account's drafts.
 * Gives `{ form, dropDraft }`. Call `dropDraft` once what she typed is saved.
 */
export function useDraftForm(key, schema, defaults) {
  const { reportFault } = useCore();
  const { drafts } = useAccount();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { ...defaults, ...drafts.getState()[key] } });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // Only an edit names a field. A submit or a reset must not bring a dropped draft back.
        callback: ({ name, values }) => name && drafts.save({ [key]: values }).catch(reportFault),
      }),
    [form, drafts, key, reportFault],
  );

  return { form, dropDraft: () => drafts.save({ [key]: undefined }).catch(reportFault) };
}
