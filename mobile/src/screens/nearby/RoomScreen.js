import RoomDetail from '../../components/nearby/RoomDetail.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMarkNoticesRead } from '../../hooks/useMarkNoticesRead.js';
import { useRoom } from '../../hooks/useRoomQueries.js';

export default function RoomScreen({ route }) {
  const { t } = useLocale();
  const query = useRoom(route.params.id);
  useMarkNoticesRead(query.data?.room.id ?? route.params.id);

  // 'invalid' is the reply to a link with a malformed id.
  const isMissing = ['not_found', 'invalid'].includes(query.error?.code);
  if (query.data && !isMissing) return <RoomDetail key={route.params.id} {...query.data} />;

  return (
    <Screen title={t('room.title')}>
      {isMissing ? (
        <Placeholder icon="map-marker-off-outline" title={t('room.missingTitle')} text={t('room.missingText')} />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
