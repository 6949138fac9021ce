import { listAllowedDecisions } from '@botam/domain';
import { postDecision } from '../../api/moderation.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useModerationMutation } from '../../hooks/useModeration.js';
import Button from '../Button.js';
import ButtonRow from '../ButtonRow.js';

export default function DecisionButtons({ target, onDecided }) {
  const { t, format } = useLocale();
  const { toast } = useFeedback();
  const decision = useModerationMutation((http, action) => postDecision(http, target, action), {
    onSuccess(reply, action) {
      toast(t(`moderation.results.${action}`));
      onDecided();
    },
    onError: (error) => toast(format.error(error)),
  });

  return (
    <ButtonRow>
      {listAllowedDecisions(target).map((action) => (
        <Button
          key={action}
          kind={action === 'hide' ? 'tonal' : 'filled'}
          tone={action === 'hide' ? 'rose' : 'primary'}
          label={t(`moderation.decisions.${action === 'hide' && target.hidden ? 'keepHidden' : action}`)}
          busy={decision.isPending && decision.variables === action}
          disabled={decision.isPending}
          onPress={() => decision.mutate(action)}
        />
      ))}
    </ButtonRow>
  );
}
