import { Button, ListItem, Stack, Typography } from '@mui/material';
import { useId } from 'react';
import { useNotify, useTranslate } from 'react-admin';
import { api } from '../../api/client.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import Tag from '../../components/Tag.jsx';
import SecondaryText from '../components/SecondaryText.jsx';
import { formatDate } from '../format.js';

/** `children` are shown above the problem's reason. */
export default function ProblemItem({ problem, children, ...listItemProps }) {
  const translate = useTranslate();
  const notify = useNotify();
  const descriptionId = useId();
  const isOpen = problem.state === 'open';
  const resolution = useApiMutation((state) => api.post(`/console/room-problems/${problem.id}/resolve`, { state }), {
    onSuccess: () => notify('roomProblems.resolved', { type: 'success' }),
  });
  const buttonProps = { 'aria-describedby': descriptionId, disabled: resolution.isPending };

  return (
    <ListItem sx={{ py: 1.5, gap: 1.5, flexWrap: 'wrap' }} {...listItemProps}>
      <Stack id={descriptionId} spacing={0.75} sx={{ flex: '1 1 320px', alignItems: 'flex-start' }}>
        {children}
        <Stack direction="row" spacing={1} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
          <Tag color={isOpen ? 'warning' : 'neutral'} label={translate(`roomProblems.reasons.${problem.reason}`)} />
          <SecondaryText>{formatDate(problem.createdAt)}</SecondaryText>
        </Stack>
        {problem.note && <Typography sx={{ overflowWrap: 'anywhere' }}>{problem.note}</Typography>}
      </Stack>
      {isOpen && (
        <Stack direction="row" spacing={1}>
          <Button {...buttonProps} variant="outlined" onClick={() => resolution.mutate('actioned')}>
            {translate('roomProblems.markActioned')}
          </Button>
          <Button {...buttonProps} onClick={() => resolution.mutate('dismissed')}>
            {translate('roomProblems.markDismissed')}
          </Button>
        </Stack>
      )}
    </ListItem>
  );
}
