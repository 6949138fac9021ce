import { ButtonBase, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import Mark from '../../components/Mark.jsx';

const CONTEXT_LENGTH = 24;

/** One match of the content check, quoted with the text around it. */
export default function PromotionMatch({ text, match, onClick }) {
  const translate = useTranslate();
  const matchEnd = match.index + match.text.length;
  const start = Math.max(0, match.index - CONTEXT_LENGTH);
  const end = matchEnd + CONTEXT_LENGTH;

  return (
    <ButtonBase focusRipple onClick={onClick} sx={styles.button}>
      <Typography component="span" variant="body2" color="error" sx={{ display: 'block', fontWeight: 700 }}>
        {translate(`contentCheck.${match.kind}`)}
      </Typography>
      <Typography component="span" variant="body2">
        {start > 0 && '…'}
        {text.slice(start, match.index)}
        <Mark color="error">{match.text}</Mark>
        {text.slice(matchEnd, end)}
        {end < text.length && '…'}
      </Typography>
    </ButtonBase>
  );
}

const styles = {
  button: {
    display: 'block',
    width: '100%',
    mt: 0.5,
    px: 1.5,
    py: 0.5,
    textAlign: 'left',
    overflowWrap: 'anywhere',
    borderLeft: 3,
    borderColor: 'error.main',
  },
};
