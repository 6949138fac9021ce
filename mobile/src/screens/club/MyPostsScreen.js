import OwnAnswers from '../../components/club/OwnAnswers.js';
import OwnQuestions from '../../components/club/OwnQuestions.js';
import Screen from '../../components/Screen.js';
import TabbedContent from '../../components/TabbedContent.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function MyPostsScreen() {
  const { t } = useLocale();

  return (
    <Screen title={t('profile.posts')} scroll={false}>
      <TabbedContent
        label={t('profile.posts')}
        initialValue="questions"
        tabs={[
          { value: 'questions', label: t('club.tabs.questions'), content: <OwnQuestions /> },
          { value: 'answers', label: t('club.tabs.answers'), content: <OwnAnswers /> },
        ]}
      />
    </Screen>
  );
}
