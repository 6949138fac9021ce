import { CALL_TOPIC_KEYS, isCallTopicArticle, listCallTopics } from '@botam/domain';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import CallRows from '../../components/CallRows.js';
import Card from '../../components/Card.js';
import ChipGroup from '../../components/ChipGroup.js';
import ArticleCard from '../../components/guide/ArticleCard.js';
import Markdown from '../../components/Markdown.js';
import Note from '../../components/Note.js';
import Screen from '../../components/Screen.js';
import { useCore } from '../../context/CoreContext.js';
import { useArticles } from '../../hooks/useGuide.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useStage } from '../../hooks/useStage.js';

/** The optional `key` param selects a topic's article. The phone numbers do not depend on the library. */
export default function WhenToCallScreen({ navigation, route }) {
  const { t, language } = useLocale();
  const { sync } = useCore();
  const openLink = useOpenLink();
  const articles = useArticles('when_to_call');
  const topics = listCallTopics(useStage());

  const options = topics.map((topic) => ({ value: CALL_TOPIC_KEYS[topic], label: t(`whenToCall.topics.${topic}`) }));
  const selected = options.find(({ value }) => value === route.params?.key) ?? options[0];
  const article = articles.find(({ key }) => key === selected.value);
  const otherArticles = articles.filter((candidate) => !isCallTopicArticle(candidate));

  return (
    <Screen
      title={t('guide.sections.whenToCall')}
      onRefresh={sync}
      footer={
        <Button tone="rose" icon="phone" label={t('whenToCall.callAmbulance')} onPress={() => openLink('tel:103')} />
      }
    >
      {options.length > 1 && (
        <ChipGroup
          label={t('whenToCall.topic')}
          options={options}
          value={selected.value}
          onChange={(key) => navigation.setParams({ key })}
        />
      )}
      {article ? (
        <Card>
          <AppText tone="muted">{article.summary[language]}</AppText>
          <Markdown text={article.body[language]} />
        </Card>
      ) : (
        <Note icon="cloud-download-outline" text={t('whenToCall.notLoaded')} />
      )}
      <CallRows numbers={[112, 111]} />
      {otherArticles.map((other) => (
        <ArticleCard key={other.id} article={other} />
      ))}
    </Screen>
  );
}
