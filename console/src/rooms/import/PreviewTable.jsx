import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { ListContextProvider, Pagination, useList, useTranslate } from 'react-admin';
import { PAGE_SIZE } from '../components/ListResults.jsx';
import PreviewResult from './PreviewResult.jsx';
import PreviewRoom from './PreviewRoom.jsx';

export default function PreviewTable({ source, rows, confirmedRows, onConfirm }) {
  const translate = useTranslate();
  const list = useList({ data: rows, perPage: PAGE_SIZE });

  return (
    <ListContextProvider value={list}>
      <TableContainer>
        <Table size="small" sx={{ minWidth: 640, tableLayout: 'fixed', overflowWrap: 'anywhere' }}>
          <TableHead>
            <TableRow>
              <TableCell sx={{ width: 88 }}>{translate(`roomImport.${source}.rowNumber`)}</TableCell>
              <TableCell>{translate('roomImport.columns.room')}</TableCell>
              <TableCell sx={{ width: '42%' }}>{translate('roomImport.columns.result')}</TableCell>
            </TableRow>
          </TableHead>
          <TableBody>
            {list.data.map((row) => (
              <TableRow key={row.rowNumber} sx={{ verticalAlign: 'top', '& > td': { py: 1.5 } }}>
                <TableCell>{row.rowNumber}</TableCell>
                <TableCell>
                  <PreviewRoom row={row} />
                </TableCell>
                <TableCell>
                  <PreviewResult
                    row={row}
                    isConfirmed={confirmedRows.includes(row.rowNumber)}
                    onConfirm={(isConfirmed) => onConfirm(row.rowNumber, isConfirmed)}
                  />
                </TableCell>
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      {rows.length > PAGE_SIZE && <Pagination rowsPerPageOptions={[]} />}
    </ListContextProvider>
  );
}
