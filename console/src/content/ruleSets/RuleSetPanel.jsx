import { Button, Card, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

/** Offers the ways to continue from a rule set that has been published and can no longer change. */
export default function RuleSetPanel({ item }) {
  const translate = useTranslate();
  const { year } = item.data;
  const buildRoute = (newYear) => `/rule-sets/create?from=${item.id}&year=${newYear}`;

  return (
    <Card component={Stack} spacing={1.5} sx={{ p: 2.5 }}>
      <Typography>{translate('ruleSets.immutable')}</Typography>
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
        <Button component={Link} to={buildRoute(year + 1)} variant="contained">
          {translate('ruleSets.startNextYear', { year: year + 1 })}
        </Button>
        <Button component={Link} to={buildRoute(year)} variant="outlined">
          {translate('ruleSets.startEdition')}
        </Button>
      </Stack>
    </Card>
  );
}
