import { createVaccineFormat } from '../i18n/vaccineFormat.js';
import { html, printablePage } from './printable.js';

/** Returns the `{ html, fileName }` of one baby's vaccination record, for `documents.sharePdf`. */
export function buildVaccinationPdf({ timeline: { baby, visits }, babyName, t, language, format, today }) {
  // A printed page is read later, so every date has its year and none is relative to `today`.
  const { formatAge, formatStatus } = createVaccineFormat({ t, today, format: { ...format, date: format.fullDate } });

  function formatPrintedStatus(dose) {
    const isOnSchedule = dose.status === 'due' || (dose.status === 'upcoming' && !dose.isShifted);
    if (isOnSchedule) return t('vaccines.pdf.dueFrom', { date: format.fullDate(dose.date) });
    if (dose.status === 'late') return t('vaccines.status.unmarked');
    if (dose.status === 'given' && !dose.date && !dose.hasDateConflict) return t('vaccines.pdf.givenWithoutDate');
    return formatStatus(dose);
  }

  const renderRow = ({ visit, dose }) =>
    html`<tr>
      <td>${formatAge(visit)}</td>
      <td>${dose.name[language]}<br /><span class="muted">${dose.abbreviation[language]}</span></td>
      <td>${formatPrintedStatus(dose)}</td>
    </tr>`;

  function renderTable(title, rows) {
    if (rows.length === 0) return null;
    return html`<h2>${title}</h2>
      <table>
        <thead>
          <tr>
            <th style="width: 22%">${t('vaccines.pdf.age')}</th>
            <th style="width: 38%">${t('vaccines.pdf.dose')}</th>
            <th>${t('vaccines.pdf.status')}</th>
          </tr>
        </thead>
        <tbody>
          ${rows.map(renderRow)}
        </tbody>
      </table>`;
  }

  const allRows = visits.flatMap((visit) => visit.doses.map((dose) => ({ visit, dose })));
  const givenRows = allRows.filter(({ dose }) => dose.status === 'given');
  const remainingRows = allRows.filter(({ dose }) => dose.status !== 'given');

  const body = html`<p><strong>${babyName}</strong></p>
    <p>${t('profile.bornOn', { date: format.fullDate(baby.birthDate) })}</p>
    ${renderTable(t('vaccines.pdf.given'), givenRows)} ${renderTable(t('vaccines.pdf.remaining'), remainingRows)}
    <p class="muted">${t('vaccines.pdf.disclaimer')}</p>
    <p class="muted">${t('vaccines.pdf.createdOn', { date: format.fullDate(today) })}</p>`;

  return {
    html: printablePage({ language, title: t('vaccines.pdf.title'), body }),
    fileName: t('vaccines.pdf.fileName'),
  };
}
