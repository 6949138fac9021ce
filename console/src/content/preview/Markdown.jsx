import { Link, Stack, Typography } from '@mui/material';
import { memo } from 'react';
import ReactMarkdown from 'react-markdown';

const HEADINGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
// The elements that the app's Markdown component renders. Any other is shown as plain text.
const ALLOWED_ELEMENTS = [...HEADINGS, 'p', 'br', 'ul', 'ol', 'li', 'blockquote', 'strong', 'a'];

function Heading({ children }) {
  return (
    <Typography variant="h3" component="p">
      {children}
    </Typography>
  );
}

function ExternalLink({ href, children }) {
  if (!href.startsWith('https://')) return children;
  return (
    <Link href={href} target="_blank" rel="noreferrer">
      {children}
    </Link>
  );
}

const COMPONENTS = { ...Object.fromEntries(HEADINGS.map((tag) => [tag, Heading])), a: ExternalLink };

function Markdown({ text }) {
  return (
    <Stack spacing={1} sx={styles.root}>
      <ReactMarkdown allowedElements={ALLOWED_ELEMENTS} unwrapDisallowed components={COMPONENTS}>
        {text}
      </ReactMarkdown>
    </Stack>
  );
}

export default memo(Markdown);

const styles = {
  root: {
    '& p, & ul, & ol': { m: 0 },
    '& ul, & ol': { pl: 2.5 },
    '& blockquote': { m: 0, pl: 2 },
    '& li + li': { mt: 1 },
    '& li::marker': { color: 'secondary.main', fontWeight: 700 },
  },
};
