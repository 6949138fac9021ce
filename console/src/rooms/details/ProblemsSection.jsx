import { List } from '@mui/material';
import { useTranslate } from 'react-admin';
import Section from '../components/Section.jsx';
import ProblemItem from '../problems/ProblemItem.jsx';

export default function ProblemsSection({ problems }) {
  const translate = useTranslate();
  if (problems.length === 0) return null;

  return (
    <Section title={translate('roomProblems.ofRoom')}>
      <List disablePadding>
        {problems.map((problem) => (
          <ProblemItem key={problem.id} problem={problem} disableGutters />
        ))}
      </List>
    </Section>
  );
}
