import { compareRuleSet, fieldErrors, listDifferences, ruleSetSchema } from '@botam/domain';
import { Alert, Card, Stack, Typography } from '@mui/material';
import { memo } from 'react';
import { useTranslate } from 'react-admin';
import { useApiQuery } from '../../api/useApiQuery.js';
import QueryFallback from '../../components/QueryFallback.jsx';
import Differences from '../history/Differences.jsx';
import { getFieldLabel } from '../labels.js';
import SampleTable from './SampleTable.jsx';

function Warning({ children }) {
  return (
    <Alert role="status" severity="warning">
      {children}
    </Alert>
  );
}

function Comparison({ data, publishedRuleSets }) {
  const translate = useTranslate();
  const comparison = compareRuleSet(data, publishedRuleSets);
  if (!comparison) {
    const [field] = Object.keys(fieldErrors(ruleSetSchema.safeParse(data).error));
    return <Warning>{translate('ruleSets.invalid', { field: getFieldLabel(translate, 'rule-sets', field) })}</Warning>;
  }

  const { samples, previous, successor } = comparison;
  const { year, version } = data;
  const differences = previous ? listDifferences('rule-sets', { ...previous, year, version }, data) : [];
  const hasLastYearsMrp = previous?.year < year && previous.indicators.mrp === data.indicators.mrp;

  return (
    <>
      {successor && <Warning>{translate('ruleSets.superseded', { version: successor.version })}</Warning>}
      {hasLastYearsMrp && <Warning>{translate('ruleSets.sameMrp', { version: previous.version })}</Warning>}
      <Typography variant="body2" color="textSecondary">
        {translate(previous ? 'ruleSets.comparisonLead' : 'ruleSets.firstSetLead', { year, version: previous?.version })}
      </Typography>
      {samples.map((sample) => (
        <SampleTable key={sample.name} {...sample} />
      ))}
      {differences.length > 0 && (
        <>
          <Typography variant="h3">{translate('history.showChanges')}</Typography>
          <Differences differences={differences} />
        </>
      )}
    </>
  );
}

/** The preview of a rule set: what it changes for the sample mothers. */
function RuleSetComparison({ data }) {
  const translate = useTranslate();
  const published = useApiQuery('/rule-sets');
  const title = translate('ruleSets.comparison');

  return (
    <Card component="section" aria-label={title} tabIndex={0} sx={styles.card}>
      <Stack spacing={2}>
        <Typography variant="h3" component="h2">
          {title}
        </Typography>
        {published.data ? <Comparison data={data} publishedRuleSets={published.data} /> : <QueryFallback query={published} />}
      </Stack>
    </Card>
  );
}

export default memo(RuleSetComparison);

const styles = { card: { p: 2.5, maxHeight: { lg: 'calc(100vh - 96px)' }, overflowY: 'auto' } };
