import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '../../constants/rooms.js';
import { useLocale } from '../../hooks/useLocale.js';
import FieldError from '../FieldError.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

export default function StarsField({ control }) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'stars' });

  return (
    <>
      <View role="radiogroup" aria-label={t('reviews.starsLabel')} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            label={t('reviews.stars', { stars })}
            checked={stars === field.value}
            onPress={() => field.onChange(stars)}
            style={styles.star}
          >
            <Icon name={stars <= field.value ? 'star' : 'star-outline'} size={40} tone="amber" />
          </Touchable>
        ))}
      </View>
      <FieldError error={fieldState.error} />
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'space-evenly' },
  star: { alignItems: 'center', justifyContent: 'center' },
});
