import { useResourceContext } from 'react-admin';
import { useParams } from 'react-router-dom';
import { useApiQuery } from '../../api/useApiQuery.js';
import { hasLocalDraft } from '../../drafts/localDrafts.js';
import { createItem } from './createItem.js';
import Editor from './Editor.jsx';
import EditorFallback from './EditorFallback.jsx';

export default function EditPage() {
  const kind = useResourceContext();
  const route = `/${kind}/${encodeURIComponent(useParams().id)}`;
  const query = useApiQuery(`/console${route}`);
  const isDeleted = query.error?.code === 'not_found';

  // Unsaved edits to a draft that another editor has deleted can still be saved, as a new item.
  if (isDeleted && hasLocalDraft(route)) return <Editor key={route} route={route} item={createItem({})} />;
  if (isDeleted || !query.data) return <EditorFallback query={query} />;
  return <Editor key={route} route={route} item={query.data} />;
}
