import { isMonthClub } from '@botam/domain';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMemberships } from '../../hooks/useMemberships.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import QueryState from '../QueryState.js';
import Row from '../Row.js';
import ScrollPane from '../ScrollPane.js';
import SyncNote from '../SyncNote.js';
import { getClubName } from './labels.js';

const getClubIcon = (clubId) =>
  isMonthClub(clubId) ? { icon: 'calendar-heart', tone: 'rose' } : { icon: 'home-group', tone: 'green' };

export default function MyClubs() {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useNavigation();
  const { query, clubs, suggestedClubIds, joinClub } = useMemberships();

  return (
    <ScrollPane onRefresh={query.refetch}>
      <SyncNote />
      {clubs.length > 0 && (
        <Card rows>
          {clubs.map(({ id, latestTitle }) => (
            <Row
              key={id}
              {...getClubIcon(id)}
              title={getClubName(id, locale)}
              subtitle={latestTitle === null ? t('club.feed.emptyTitle') : latestTitle}
              onPress={() => navigate('ClubFeed', { clubId: id })}
            />
          ))}
        </Card>
      )}
      <QueryState query={query}>
        <Card rows title={t('club.clubs.suggestions')}>
          {suggestedClubIds.map((id) => (
            <Row
              key={id}
              {...getClubIcon(id)}
              title={getClubName(id, locale)}
              subtitle={t(isMonthClub(id) ? 'club.clubs.dueMonth' : 'club.clubs.ownDistrict')}
              label={t('club.clubs.join', { club: getClubName(id, locale) })}
              trailing={<Icon name="plus-circle" tone="primary" size={28} />}
              onPress={() => joinClub(id)}
            />
          ))}
          <Row icon="map-search" title={t('club.clubs.findDistrict')} onPress={() => navigate('JoinDistrict')} />
        </Card>
      </QueryState>
      <Card rows>
        <Row icon="forum" title={t('profile.posts')} onPress={() => navigate('MyPosts')} />
        <Row icon="hand-heart" title={t('profile.clubRules')} onPress={() => navigate('ClubRules')} />
      </Card>
    </ScrollPane>
  );
}
