import EditIcon from '@mui/icons-material/EditRounded';
import RoomIcon from '@mui/icons-material/PlaceRounded';
import { Button, Stack } from '@mui/material';
import { useLocaleState, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import TaskCard from '../components/TaskCard.jsx';
import { KIND_ICONS } from '../content/kindIcons.js';
import { getItemTitle } from '../content/labels.js';
import { listLocalDrafts, selectLocalDraft } from '../drafts/localDrafts.js';
import { buildListRoute } from './buildListRoute.js';

const ICONS = { ...KIND_ICONS, rooms: RoomIcon };

function WorkLink({ kind, ...buttonProps }) {
  const Icon = ICONS[kind];
  return <Button component={Link} variant="outlined" startIcon={<Icon />} {...buttonProps} />;
}

/** Links to this browser's unsaved edits and to the unpublished items of each kind. */
export default function UnfinishedWork({ unpublished }) {
  const translate = useTranslate();
  const [language] = useLocaleState();
  const drafts = listLocalDrafts().filter(({ kind }) => kind !== 'dialog');
  if (drafts.length === 0 && unpublished.length === 0) return null;

  function getDraftLabel(draft) {
    const { kind, route, base, data } = draft;
    const title = kind === 'rooms' ? base.name : getItemTitle(translate, language, kind, data);
    const variants = drafts.filter((other) => other.route === route);
    if (variants.length === 1) return translate('home.unsaved', { title });
    return translate('home.unsavedVariant', { title, number: variants.indexOf(draft) + 1 });
  }

  return (
    <TaskCard icon={EditIcon} title={translate('home.unfinished')} text={translate('home.unfinishedText')}>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        {drafts.map((draft) => (
          <WorkLink key={draft.key} kind={draft.kind} to={draft.route} onClick={() => selectLocalDraft(draft.key)}>
            {getDraftLabel(draft)}
          </WorkLink>
        ))}
        {unpublished.map(({ kind, status, count }) => (
          <WorkLink key={`${kind}-${status}`} kind={kind} to={buildListRoute(kind, status)}>
            {translate(`home.unpublished.${status}`, { kind: translate(`resources.${kind}.name`), smart_count: count })}
          </WorkLink>
        ))}
      </Stack>
    </TaskCard>
  );
}
