import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import ReportedPhoto from './ReportedPhoto.js';
import TargetTags from './TargetTags.js';

export default function TargetContent({ target }) {
  const { t } = useLocale();
  const { navigate } = useNavigation();
  const { type, id, hidden, title, text, stars, parentId, parentTitle, earlierTexts } = target;
  const isInThread = type === 'question' || type === 'answer';
  const canOpenContext = type !== 'question' || !hidden;

  return (
    <>
      <Card>
        <TargetTags target={target} />
        {parentTitle ? (
          <AppText variant="caption" tone="muted">
            {t(isInThread ? 'moderation.target.inQuestion' : 'moderation.target.inRoom', { title: parentTitle })}
          </AppText>
        ) : null}
        {title ? (
          <AppText variant="subheading" level={2}>
            {title}
          </AppText>
        ) : null}
        {stars ? <AppText variant="strong">{t('moderation.target.stars', { stars })}</AppText> : null}
        {text ? <AppText selectable>{text}</AppText> : null}
        {type === 'photo' && <ReportedPhoto id={id} />}
        {canOpenContext && (
          <Button
            kind="plain"
            label={t(isInThread ? 'moderation.target.openThread' : 'moderation.target.openRoom')}
            onPress={() => navigate(isInThread ? 'Thread' : 'Room', { id: parentId ?? id })}
          />
        )}
      </Card>
      {earlierTexts.length > 0 && (
        <Card title={t('moderation.target.reportedText')}>
          {earlierTexts.map((earlierText) => (
            <AppText key={earlierText} selectable>
              {earlierText}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}
