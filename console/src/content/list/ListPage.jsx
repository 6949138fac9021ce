import { MAX_CONTENT_PAGE_SIZE } from '@botam/domain';
import { Card } from '@mui/material';
import { ListBase, Pagination, Title, useLocaleState, useResourceContext } from 'react-admin';
import ItemTable from './ItemTable.jsx';
import ListToolbar from './ListToolbar.jsx';

const PAGE_SIZE = 100;

export default function ListPage() {
  const kind = useResourceContext();
  const [language] = useLocaleState();
  const sort = { field: 'title', order: kind === 'rule-sets' ? 'DESC' : 'ASC' };

  return (
    <ListBase perPage={PAGE_SIZE} sort={sort} filter={{ language }} storeKey={false}>
      <Title title={`resources.${kind}.name`} />
      <Card sx={{ overflow: 'clip' }}>
        <ListToolbar />
        <ItemTable />
        <Pagination rowsPerPageOptions={[25, PAGE_SIZE, MAX_CONTENT_PAGE_SIZE]} />
      </Card>
    </ListBase>
  );
}
