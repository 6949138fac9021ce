import List from '../../components/List.js';
import ReviewCard from '../../components/nearby/ReviewCard.js';
import Placeholder from '../../components/Placeholder.js';
import QueryState from '../../components/QueryState.js';
import Screen from '../../components/Screen.js';
import SyncNote from '../../components/SyncNote.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOwnReviews } from '../../hooks/useRoomReviews.js';

export default function MyReviewsScreen({ navigation }) {
  const { t } = useLocale();
  const { query, reviews } = useOwnReviews();

  function renderReview({ item }) {
    const { roomId, roomName, stars, text } = item;
    const actions = [
      {
        icon: 'map-marker-outline',
        label: `${t('reviews.openRoom')}: ${roomName}`,
        onPress: () => navigation.navigate('Room', { id: roomId }),
      },
      {
        icon: 'pencil-outline',
        label: `${t('reviews.editOrDelete')}: ${roomName}`,
        onPress: () => navigation.navigate('Review', { roomId, roomName, stars, text }),
      },
    ];
    return <ReviewCard review={item} title={roomName} actions={actions} />;
  }

  return (
    <Screen title={t('profile.reviews')} scroll={false}>
      <List
        data={reviews}
        renderItem={renderReview}
        onRefresh={query.refetch}
        header={reviews.length > 0 && <SyncNote />}
        empty={
          <QueryState query={query}>
            <Placeholder icon="star" tone="amber" title={t('reviews.noOwnTitle')} text={t('reviews.noOwnText')} />
          </QueryState>
        }
      />
    </Screen>
  );
}
