import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Link, Stack, Typography } from '@mui/material';
import { useLocaleState, useResourceContext, useTranslate } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { getItemTitle } from '../labels.js';

/** The result of a bulk publication in which some items were refused. */
export default function RefusalsDialog({ publishedCount, refusals, onClose }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const [language] = useLocaleState();

  return (
    <Dialog open fullWidth onClose={onClose}>
      <DialogTitle>
        {translate('list.partlyPublished', { count: publishedCount, total: publishedCount + refusals.length })}
      </DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          <Typography>{translate('list.refusalsLead')}</Typography>
          {refusals.map(({ item, error }) => (
            <div key={item.id}>
              <Link component={RouterLink} to={`/${kind}/${item.id}`} sx={{ fontWeight: 700 }}>
                {getItemTitle(translate, language, kind, item.data)}
              </Link>
              <Typography color="textSecondary">{translate(`errors.${error.code}`)}</Typography>
            </div>
          ))}
        </Stack>
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>{translate('ra.action.close')}</Button>
      </DialogActions>
    </Dialog>
  );
}
