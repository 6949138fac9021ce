import { useQueryClient } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { api, ApiError } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/** Returns the mutations `save` and `publish` for the state that `useEditorForm` returned as `editor`. */
export function useEditorActions({ kind, item, editor }) {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const notify = useNotify();
  const { base, data } = editor;

  /** Resolves to the stored item whose content is on the screen. */
  async function saveDraft() {
    if (item.id && !editor.hasChanges) return base;

    const saved = item.id
      ? await api.put(`/console/${kind}/${item.id}`, { version: base.version, data })
      : await api.post(`/console/${kind}`, { data });
    editor.markSaved(saved);
    queryClient.setQueryData([`/console/${kind}/${saved.id}`], saved);
    if (!item.id) navigate(`/${kind}/${saved.id}`, { replace: true });
    return saved;
  }

  async function publishDraft() {
    if (!(await editor.validate())) throw new ApiError({ code: 'invalid' });

    const { id, version } = await saveDraft();
    return api.post(`/console/${kind}/${id}/publish`, { version });
  }

  return {
    save: useApiMutation(saveDraft, { onSuccess: () => notify('editor.saved', { type: 'success' }) }),
    publish: useApiMutation(publishDraft, { onSuccess: () => notify('editor.published', { type: 'success' }) }),
  };
}
