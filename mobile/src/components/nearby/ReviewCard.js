import { todayInAlmaty } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '../../constants/rooms.js';
import { useLargeText } from '../../hooks/useLargeText.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Tag from '../Tag.js';
import WriteState from '../WriteState.js';

/** `actions` holds the props of IconButtons. */
export default function ReviewCard({ review, title, actions }) {
  const { t, format } = useLocale();
  const isLargeText = useLargeText();
  const titleText = <AppText variant="strong">{title}</AppText>;

  return (
    <Card style={styles.card}>
      {isLargeText && titleText}
      <View style={styles.header}>
        <View style={styles.titles}>
          {!isLargeText && titleText}
          <View style={styles.details}>
            <View accessible role="img" aria-label={t('reviews.stars', { stars: review.stars })} style={styles.stars}>
              {STAR_VALUES.map((value) => (
                <Icon key={value} name={value <= review.stars ? 'star' : 'star-outline'} size={18} tone="amber" />
              ))}
            </View>
            <AppText variant="caption" tone="muted">
              {format.date(todayInAlmaty(new Date(review.createdAt)))}
            </AppText>
          </View>
        </View>
        {actions.map((action) => (
          <IconButton key={action.icon} tone="muted" {...action} />
        ))}
      </View>
      {review.text ? <AppText selectable>{review.text}</AppText> : null}
      {review.hidden && <Tag icon="eye-off-outline" tone="amber" text={t('reviews.hidden')} />}
      {review.entry && <WriteState entry={review.entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
  titles: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  stars: { flexDirection: 'row' },
});
