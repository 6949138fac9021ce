import ProblemIcon from '@mui/icons-material/FlagRounded';
import RoomIcon from '@mui/icons-material/PlaceRounded';
import { Resource, useTranslate } from 'react-admin';
import { Route } from 'react-router-dom';
import NavigationLink from '../components/NavigationLink.jsx';
import RoomPage from './details/RoomPage.jsx';
import RoomEditPage from './form/RoomEditPage.jsx';
import ImportPage from './import/ImportPage.jsx';
import RoomListPage from './list/RoomListPage.jsx';
import { PROBLEMS_PATH, ROOMS_PATH } from './paths.js';
import ProblemListPage from './problems/ProblemListPage.jsx';

export { default as RoomTaskCards } from './RoomTaskCards.jsx';

export const roomResources = (
  <>
    <Resource name="rooms" list={RoomListPage}>
      <Route path="import" element={<ImportPage />} />
      <Route path=":id" element={<RoomPage />} />
      <Route path=":id/edit" element={<RoomEditPage />} />
    </Resource>
    <Resource name="room-problems" list={ProblemListPage} />
  </>
);

export function RoomNavigationLinks() {
  const translate = useTranslate();

  return (
    <>
      <NavigationLink to={ROOMS_PATH} icon={RoomIcon} label={translate('rooms.title')} />
      <NavigationLink to={PROBLEMS_PATH} icon={ProblemIcon} label={translate('roomProblems.title')} />
    </>
  );
}
