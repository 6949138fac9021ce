import { ROOM_STATUSES } from '@botam/domain';
import RoomIcon from '@mui/icons-material/PlaceRounded';
import { Card } from '@mui/material';
import { ListBase, Title, useListContext, useTranslate } from 'react-admin';
import FilterTabs from '../components/FilterTabs.jsx';
import ListResults, { PAGE_SIZE } from '../components/ListResults.jsx';
import RoomListToolbar from './RoomListToolbar.jsx';
import RoomTable from './RoomTable.jsx';

function RoomList() {
  const translate = useTranslate();
  const { filterValues, setFilters } = useListContext();
  const { status = 'all', ...otherFilters } = filterValues;
  const isSearching = Object.keys(otherFilters).length > 0;

  return (
    <Card>
      <FilterTabs
        label={translate('rooms.fields.status')}
        values={['all', ...ROOM_STATUSES]}
        value={status}
        getLabel={(value) => translate(`rooms.tabs.${value}`)}
        onChange={(value) => setFilters(value === 'all' ? otherFilters : { ...otherFilters, status: value })}
      />
      <RoomListToolbar />
      <ListResults emptyIcon={RoomIcon} emptyText={translate(`rooms.empty.${isSearching ? 'search' : status}`)}>
        {(rooms) => <RoomTable rooms={rooms} />}
      </ListResults>
    </Card>
  );
}

export default function RoomListPage() {
  return (
    <ListBase perPage={PAGE_SIZE} storeKey={false}>
      <Title title="rooms.title" />
      <RoomList />
    </ListBase>
  );
}
