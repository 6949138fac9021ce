import { Checkbox, Link, Stack, TableCell, TableRow, Typography } from '@mui/material';
import { memo } from 'react';
import { useI18nProvider, useResourceContext, useTranslate } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import Tag from '../../components/Tag.jsx';
import { hasLocalDraft } from '../../drafts/localDrafts.js';
import { formatNumber, formatTimestamp, getAuthorLabel, getItemTitle, getVaccineAge } from '../labels.js';
import StatusTag from '../StatusTag.jsx';

function getSubtitle(translate, language, kind, data) {
  switch (kind) {
    case 'cards':
      return data.action[language];
    case 'recipes':
      return data.minAgeMonths && translate('preview.fromAge', { months: data.minAgeMonths });
    case 'articles':
      return data.section && translate(`options.section.${data.section}`);
    case 'names':
      return data.meaning[language];
    case 'rule-sets':
      return data.indicators.mrp && translate('ruleSets.subtitle', { mrp: formatNumber(data.indicators.mrp) });
    case 'vaccines':
      return [getVaccineAge(translate, data), data.abbreviation[language]].filter(Boolean).join(' · ');
    default:
      return data.summary[language];
  }
}

function ItemRow({ item, isSelected, onSelect }) {
  const kind = useResourceContext();
  const translate = useTranslate();
  const language = useI18nProvider().getLocale();
  const route = `/${kind}/${item.id}`;
  const title = getItemTitle(translate, language, kind, item.data);

  return (
    <TableRow hover selected={isSelected}>
      <TableCell padding="checkbox">
        <Checkbox
          checked={isSelected}
          onChange={(event) => onSelect(item, event.target.checked)}
          slotProps={{ input: { 'aria-label': title } }}
        />
      </TableCell>
      <TableCell sx={{ position: 'relative', width: '60%', minWidth: 140, overflowWrap: 'anywhere' }}>
        <Link component={RouterLink} to={route} underline="hover" color="textPrimary" sx={styles.link}>
          {title}
        </Link>
        <Typography variant="body2" color="textSecondary">
          {getSubtitle(translate, language, kind, item.data)}
        </Typography>
      </TableCell>
      <TableCell>
        <Stack direction="row" spacing={0.5} sx={{ flexWrap: 'wrap' }}>
          <StatusTag status={item.status} />
          {kind === 'recipes' && !item.data.signOff && <Tag color="warning" label={translate('statuses.unsigned')} />}
          {hasLocalDraft(route) && <Tag color="primary" label={translate('statuses.unsaved')} />}
        </Stack>
      </TableCell>
      <TableCell sx={{ width: 0, whiteSpace: 'nowrap' }}>
        {formatTimestamp(item.updatedAt)}
        <Typography variant="body2" color="textSecondary">
          {getAuthorLabel(translate, item)}
        </Typography>
      </TableCell>
    </TableRow>
  );
}

export default memo(ItemRow);

const styles = {
  // The pseudo-element makes the whole cell clickable.
  link: { fontWeight: 700, '&::after': { content: '""', position: 'absolute', inset: 0 } },
};
