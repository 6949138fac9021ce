import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount.js';
import { useGate } from '../../hooks/useGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useRoomReviews } from '../../hooks/useRoomReviews.js';
import { useStatusReport } from '../../hooks/useStatusReport.js';
import { ROOM_DETAILS_KEY, ROOM_REVIEWS_KEY, ROOMS_KEY } from '../../store/roomCache.js';
import AppText from '../AppText.js';
import List from '../List.js';
import BanNote from '../moderation/BanNote.js';
import ReportSheet from '../moderation/ReportSheet.js';
import QueryState from '../QueryState.js';
import Screen from '../Screen.js';
import SyncNote from '../SyncNote.js';
import LiveRooms from './LiveRooms.js';
import OsmCredit from './OsmCredit.js';
import ReviewCard from './ReviewCard.js';
import ReviewMenu from './ReviewMenu.js';
import RoomActions from './RoomActions.js';
import RoomOverview from './RoomOverview.js';
import RoomPhotos from './RoomPhotos.js';
import StatusButtons from './StatusButtons.js';

export default function RoomDetail({ room, clockOffsetMs }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { cache } = useAccount();
  const { banned } = useProfile();
  const { reportStatus, lastReport, entry } = useStatusReport(room, clockOffsetMs);
  const { query, reviews, ownReview, loadMore } = useRoomReviews(room);
  const [reportTarget, setReportTarget] = useState(null);
  const [menuReview, setMenuReview] = useState(null);
  const canWrite = room.status === 'approved' && !banned;

  const handleReport = useGate(['account'], (targetType, targetId) => setReportTarget({ targetType, targetId }));
  const handleOpenMenu = useGate(['account'], setMenuReview);
  const handleWriteReview = useGate(['account', 'name'], () =>
    navigate('Review', { roomId: room.id, roomName: room.name, stars: ownReview?.stars, text: ownReview?.text }),
  );

  function renderReview({ item }) {
    const title = item.isOwn ? t('reviews.own') : (item.authorName ?? t('club.deletedUser'));
    const action = item.isOwn
      ? { icon: 'pencil-outline', label: t('reviews.editOrDelete'), onPress: () => handleWriteReview() }
      : { icon: 'dots-vertical', label: t('reviews.menu', { name: title }), onPress: () => handleOpenMenu(item) };
    return <ReviewCard review={item} title={title} actions={[action]} />;
  }

  return (
    <Screen title={t('room.title')} scroll={false} footer={canWrite && <StatusButtons onReport={reportStatus} />}>
      <LiveRooms rooms={[room]} queryKeys={[ROOM_DETAILS_KEY, ROOM_REVIEWS_KEY]} />
      <List
        data={reviews}
        renderItem={renderReview}
        onEndReached={loadMore}
        onRefresh={() => cache.refresh(ROOMS_KEY)}
        header={
          <>
            <SyncNote />
            <RoomPhotos room={room} onReport={handleReport} />
            <RoomOverview room={{ ...room, lastReport }} clockOffsetMs={clockOffsetMs} statusEntry={entry} />
            <BanNote />
            <RoomActions
              room={room}
              hasOwnReview={Boolean(ownReview)}
              onWriteReview={handleWriteReview}
              onReport={handleReport}
            />
            {reviews.length > 0 && (
              <AppText variant="subheading" level={2}>
                {t('reviews.title')}
              </AppText>
            )}
          </>
        }
        empty={
          room.status === 'approved' ? (
            <QueryState query={query}>
              <AppText tone="muted" centered>
                {t('reviews.empty')}
              </AppText>
            </QueryState>
          ) : null
        }
        ListFooterComponent={<OsmCredit rooms={[room]} />}
      />
      {menuReview && <ReviewMenu review={menuReview} onDismiss={() => setMenuReview(null)} />}
      {reportTarget && <ReportSheet {...reportTarget} onDismiss={() => setReportTarget(null)} />}
    </Screen>
  );
}
