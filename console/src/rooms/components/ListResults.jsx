import { Stack, Typography } from '@mui/material';
import { Pagination, useListContext } from 'react-admin';
import IconBadge from '../../components/IconBadge.jsx';
import QueryState from './QueryState.jsx';

export const PAGE_SIZE = 25;

/** The body of a <ListBase>: `children(records)` and the pagination, or the loading, error or empty state. */
export default function ListResults({ emptyIcon, emptyText, children }) {
  const list = useListContext();

  if (list.data?.length === 0) {
    return (
      <Stack role="status" spacing={1.5} sx={{ px: 3, py: 6, alignItems: 'center' }}>
        <IconBadge icon={emptyIcon} />
        <Typography color="textSecondary" align="center" sx={{ maxWidth: 440 }}>
          {emptyText}
        </Typography>
      </Stack>
    );
  }
  return (
    <QueryState query={list}>
      {(records) => (
        <>
          {children(records)}
          <Pagination rowsPerPageOptions={[]} />
        </>
      )}
    </QueryState>
  );
}
