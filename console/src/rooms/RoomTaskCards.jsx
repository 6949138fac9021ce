import ProblemIcon from '@mui/icons-material/FlagRounded';
import RoomIcon from '@mui/icons-material/PlaceRounded';
import { Card } from '@mui/material';
import { useGetList, useTranslate } from 'react-admin';
import QueryFallback from '../components/QueryFallback.jsx';
import TaskCard from '../components/TaskCard.jsx';
import { PENDING_ROOMS_PATH, PROBLEMS_PATH } from './paths.js';

function QueueCard({ resource, filter, messageKey, icon, to }) {
  const translate = useTranslate();
  const query = useGetList(resource, { filter, pagination: { page: 1, perPage: 1 } });
  const isDone = query.total === 0;

  if (!query.data) {
    return (
      <Card>
        <QueryFallback query={query} />
      </Card>
    );
  }
  return (
    <TaskCard
      icon={icon}
      title={translate(`${messageKey}.title`)}
      text={translate(`${messageKey}.${isDone ? 'done' : 'waiting'}`, { smart_count: query.total })}
      isDone={isDone}
      actionLabel={translate(`${messageKey}.action`)}
      to={to}
    />
  );
}

export default function RoomTaskCards() {
  return (
    <>
      <QueueCard
        resource="rooms"
        filter={{ status: 'pending' }}
        messageKey="rooms.task"
        icon={RoomIcon}
        to={PENDING_ROOMS_PATH}
      />
      <QueueCard resource="room-problems" messageKey="roomProblems.task" icon={ProblemIcon} to={PROBLEMS_PATH} />
    </>
  );
}
