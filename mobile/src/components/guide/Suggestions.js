import { listSuggestions } from '@botam/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../constants/theme.js';
import { useChecklists } from '../../hooks/useChecklists.js';
import { useGuideItems } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useExcludedAllergens } from '../../hooks/useRecipes.js';
import { useStage } from '../../hooks/useStage.js';
import AppText from '../AppText.js';
import SuggestionCard from './SuggestionCard.js';

/** The "for you now" row. */
export default function Suggestions() {
  const { t } = useLocale();
  const stage = useStage();
  const articles = useGuideItems('articles');
  const templates = useGuideItems('checklist-templates');
  const recipes = useGuideItems('recipes');
  const checklists = useChecklists();
  const [excludedAllergens] = useExcludedAllergens();

  const suggestions = listSuggestions({ articles, templates, recipes, checklists, excludedAllergens }, stage);
  if (suggestions.length === 0) return null;

  return (
    <View>
      <AppText variant="subheading" level={2}>
        {t('guide.suggestions')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.item.id} suggestion={suggestion} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps the cards' shadows inside the scroll view, which clips them.
  row: { marginHorizontal: -GUTTER, marginBottom: -12 },
  cards: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
