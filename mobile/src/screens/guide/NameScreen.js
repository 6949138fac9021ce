import { LANGUAGES } from '@botam/domain';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import FavouriteButton from '../../components/guide/FavouriteButton.js';
import Screen from '../../components/Screen.js';
import Tag from '../../components/Tag.js';
import TagList from '../../components/TagList.js';
import UnavailablePage from '../../components/UnavailablePage.js';
import { NAME_BADGES } from '../../constants/guide.js';
import { useGuideItems } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function NameScreen({ route }) {
  const { t, language } = useLocale();
  // The key of a name is its Kazakh spelling, which an editor can correct, so the route uses the id.
  const item = useGuideItems('names').find(({ id }) => id === route.params.id);
  if (!item) return <UnavailablePage kind="names" />;

  return (
    <Screen subtitle={t('names.name')}>
      <Card>
        <View style={styles.heading}>
          <AppText variant="title" level={1} style={styles.name}>
            {item.name[language]}
          </AppText>
          <FavouriteButton item={item} />
        </View>
        <TagList>
          <Tag {...NAME_BADGES[item.sex]} text={t(`names.sexes.${item.sex}`)} />
          <Tag tone="amber" icon="earth" text={t(`names.origins.${item.origin}`)} />
        </TagList>
        {LANGUAGES.map((code) => (
          <View key={code}>
            <AppText variant="caption" tone="muted">
              {t(`names.inLanguage.${code}`)}
            </AppText>
            <AppText variant="strong">{item.name[code]}</AppText>
            <AppText>{item.meaning[code]}</AppText>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
