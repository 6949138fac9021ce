import { splitWeekKey, WEEK_KEYS } from '@botam/domain';
import { useLocation } from 'react-router-dom';
import { createItem } from './createItem.js';
import Editor from './Editor.jsx';

/** The search parameter `week`, such as 'baby-3', presets the week of a new card. */
export default function CreatePage() {
  const { pathname, search } = useLocation();
  const route = pathname + search;
  const week = new URLSearchParams(search).get('week');

  return <Editor key={route} route={route} item={createItem(WEEK_KEYS.includes(week) ? splitWeekKey(week) : {})} />;
}
