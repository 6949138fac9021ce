import {
  Checkbox,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  TableSortLabel,
  Typography,
} from '@mui/material';
import { useCallback, useState } from 'react';
import { useListContext, useTranslate } from 'react-admin';
import QueryFallback from '../../components/QueryFallback.jsx';
import BulkPublishBar from './BulkPublishBar.jsx';
import ItemRow from './ItemRow.jsx';

function SortableCell({ field, firstOrder }) {
  const translate = useTranslate();
  const { sort, setSort } = useListContext();
  const isActive = sort.field === field;
  const reversedOrder = sort.order === 'ASC' ? 'DESC' : 'ASC';
  const direction = (isActive ? sort.order : firstOrder).toLowerCase();

  return (
    <TableCell sortDirection={isActive && direction}>
      <TableSortLabel
        active={isActive}
        direction={direction}
        onClick={() => setSort({ field, order: isActive ? reversedOrder : firstOrder })}
      >
        {translate(`list.${field}`)}
      </TableSortLabel>
    </TableCell>
  );
}

export default function ItemTable() {
  const translate = useTranslate();
  const list = useListContext();
  // Holds the items as they were when selected, so that a refetch cannot substitute a version the editor has not seen.
  const [selection, setSelection] = useState([]);
  const handleSelect = useCallback((item, isChecked) => {
    setSelection((items) => (isChecked ? [...items, item] : items.filter(({ id }) => id !== item.id)));
  }, []);

  if (!list.data) return <QueryFallback query={list} />;
  if (list.data.length === 0) {
    const hasFilters = Object.keys(list.filterValues).length > 0;
    return (
      <Typography role="status" color="textSecondary" sx={{ p: 6, textAlign: 'center' }}>
        {translate(hasFilters ? 'list.noMatches' : 'list.empty')}
      </Typography>
    );
  }

  const visibleIds = new Set(list.data.map(({ id }) => id));
  const selectedItems = selection.filter(({ id }) => visibleIds.has(id));
  const selectedIds = new Set(selectedItems.map(({ id }) => id));

  return (
    <>
      <TableContainer>
        <Table size="small">
          <TableHead>
            <TableRow>
              <TableCell component="td" padding="checkbox">
                <Checkbox
                  checked={selectedIds.size === visibleIds.size}
                  onChange={(event) => setSelection(event.target.checked ? list.data : [])}
                  slotProps={{ input: { 'aria-label': translate('ra.action.select_all') } }}
                />
              </TableCell>
              <SortableCell field="title" firstOrder="ASC" />
              <TableCell>{translate('list.status')}</TableCell>
              <SortableCell field="updatedAt" firstOrder="DESC" />
            </TableRow>
          </TableHead>
          <TableBody>
            {list.data.map((item) => (
              <ItemRow key={item.id} item={item} isSelected={selectedIds.has(item.id)} onSelect={handleSelect} />
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      <BulkPublishBar items={selectedItems} onClear={() => setSelection([])} />
    </>
  );
}
