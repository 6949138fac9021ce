import { splitWeekKey } from '@botam/domain';
import { Box, ButtonBase, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import TaskCard from '../components/TaskCard.jsx';
import { KIND_ICONS } from '../content/kindIcons.js';
import { getWeekLabel } from '../content/labels.js';

// The border repeats what the colour says. Every other status is a gap: users get no card in that week.
const CELL_STYLES = {
  published: { color: 'success', borderStyle: 'none' },
  changed: { color: 'warning', borderStyle: 'solid' },
};
const GAP_STYLE = { color: 'error', borderStyle: 'dashed' };

function WeekCell({ id, week, status }) {
  const translate = useTranslate();
  const { color, borderStyle } = CELL_STYLES[status] ?? GAP_STYLE;
  const label = `${getWeekLabel(translate, week)}: ${translate(`statuses.${status}`)}`;

  return (
    <ButtonBase
      focusRipple
      component={Link}
      to={id ? `/cards/${id}` : `/cards/create?week=${week}`}
      title={label}
      aria-label={label}
      sx={{ ...styles.cell, borderStyle, color: `${color}.main`, bgcolor: `${color}.tint` }}
    >
      {splitWeekKey(week).index}
    </ButtonBase>
  );
}

export default function WeekGrid({ cards }) {
  const translate = useTranslate();
  const gapCount = cards.filter(({ status }) => !CELL_STYLES[status]).length;

  return (
    <TaskCard
      icon={KIND_ICONS.cards}
      title={translate('resources.cards.name')}
      text={translate(gapCount > 0 ? 'home.cardGaps' : 'home.cardsComplete', { count: gapCount, total: cards.length })}
      isDone={gapCount === 0}
    >
      {['preg', 'baby'].map((stage) => (
        <div key={stage}>
          <Typography variant="h4" component="h3" gutterBottom>
            {translate(`options.stage.${stage}`)}
          </Typography>
          <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 0.75 }}>
            {cards
              .filter(({ week }) => splitWeekKey(week).stage === stage)
              .map((card) => (
                <WeekCell key={card.week} {...card} />
              ))}
          </Box>
        </div>
      ))}
      <Typography variant="body2" color="textSecondary">
        {translate('home.gridLegend')}
      </Typography>
    </TaskCard>
  );
}

const styles = { cell: { width: 44, height: 44, borderRadius: 1, borderWidth: 2, fontWeight: 700 } };
