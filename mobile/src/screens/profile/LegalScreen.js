import Card from '../../components/Card.js';
import Markdown from '../../components/Markdown.js';
import SupportRow from '../../components/profile/SupportRow.js';
import Screen from '../../components/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';

const PAGES = { Terms: 'terms', Privacy: 'privacy' };

export default function LegalScreen({ route }) {
  const { t } = useLocale();
  const page = PAGES[route.name];

  return (
    <Screen title={t(`profile.${page}`)}>
      <Card>
        <Markdown text={t(`legal.${page}`)} />
      </Card>
      <Card rows>
        <SupportRow />
      </Card>
    </Screen>
  );
}
