import { findNextVaccination } from '@botam/domain';
import { useToday } from '../../hooks/useToday.js';
import Card from '../Card.js';
import NextVisitDetails from './NextVisitDetails.js';
import VisitRow from './VisitRow.js';

export default function VisitList({ timeline: { baby, visits } }) {
  const nextVisit = findNextVaccination(visits, useToday());

  return visits.map((visit) => (
    <Card key={visit.key} rows>
      <VisitRow baby={baby} visit={visit} />
      {visit === nextVisit && <NextVisitDetails baby={baby} visit={visit} />}
    </Card>
  ));
}
