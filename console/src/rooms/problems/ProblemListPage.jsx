import ProblemIcon from '@mui/icons-material/FlagRounded';
import { Card, List } from '@mui/material';
import { ListBase, Title, useListContext, useTranslate } from 'react-admin';
import FilterTabs from '../components/FilterTabs.jsx';
import ListResults, { PAGE_SIZE } from '../components/ListResults.jsx';
import RoomLink from '../components/RoomLink.jsx';
import ProblemItem from './ProblemItem.jsx';

const PROBLEM_STATES = ['open', 'actioned', 'dismissed'];

function ProblemList() {
  const translate = useTranslate();
  const { filterValues, setFilters } = useListContext();
  const { state = 'open' } = filterValues;

  return (
    <Card>
      <FilterTabs
        label={translate('rooms.fields.status')}
        values={PROBLEM_STATES}
        value={state}
        getLabel={(value) => translate(`roomProblems.tabs.${value}`)}
        onChange={(value) => setFilters({ state: value })}
      />
      <ListResults
        emptyIcon={ProblemIcon}
        emptyText={translate(state === 'open' ? 'roomProblems.noneOpen' : 'roomProblems.noneResolved')}
      >
        {(problems) => (
          <List disablePadding>
            {problems.map((problem) => (
              <ProblemItem key={problem.id} problem={problem} divider>
                <RoomLink id={problem.roomId} name={problem.roomName} />
              </ProblemItem>
            ))}
          </List>
        )}
      </ListResults>
    </Card>
  );
}

export default function ProblemListPage() {
  return (
    <ListBase perPage={PAGE_SIZE} storeKey={false}>
      <Title title="roomProblems.title" />
      <ProblemList />
    </ListBase>
  );
}
