import EditIcon from '@mui/icons-material/EditRounded';
import { Button, Stack } from '@mui/material';
import { useLocaleState, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import TaskCard from '../components/TaskCard.jsx';
import { KIND_ICONS } from '../content/kindIcons.js';
import { getItemTitle } from '../content/labels.js';
import { openLocalDrafts } from '../content/localDrafts.js';
import { buildListRoute } from './buildListRoute.js';

/** Links to this browser's unsaved edits and to the unpublished items of each kind. */
export default function UnfinishedWork({ unpublished }) {
  const translate = useTranslate();
  const [language] = useLocaleState();

  const unsavedLinks = openLocalDrafts()
    .list()
    .map(({ kind, route, data }) => ({
      kind,
      route,
      label: translate('home.unsaved', { title: getItemTitle(translate, language, kind, data) }),
    }));
  const unpublishedLinks = unpublished.map(({ kind, status, count }) => ({
    kind,
    route: buildListRoute(kind, status),
    label: translate(`home.unpublished.${status}`, { kind: translate(`resources.${kind}.name`), smart_count: count }),
  }));
  const links = [...unsavedLinks, ...unpublishedLinks];
  if (links.length === 0) return null;

  return (
    <TaskCard icon={EditIcon} title={translate('home.unfinished')} text={translate('home.unfinishedText')}>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        {links.map(({ kind, route, label }) => {
          const Icon = KIND_ICONS[kind];
          return (
            <Button key={route} component={Link} to={route} variant="outlined" startIcon={<Icon />}>
              {label}
            </Button>
          );
        })}
      </Stack>
    </TaskCard>
  );
}
