import { html, printablePage } from '../printable.js';
import {
  describeInputs,
  describeMonths,
  describeRuleVersions,
  describeTotals,
  listEstimateNotes,
} from './describeEstimate.js';
import { describePayment, describePaymentDetails } from './describePayment.js';

const renderParagraphs = (texts) => texts.map((text) => html`<p>${text}</p>`);

const renderLine = ({ label, detail, value }) =>
  html`<tr>
    <td>
      ${label}
      <div class="muted">${detail}</div>
    </td>
    <td class="figure"><b>${value}</b></td>
  </tr>`;

const renderTable = (lines) =>
  html`<table>
    ${lines.map(renderLine)}
  </table>`;

function renderDetails(payment, locale) {
  const { about, lines, limits, application } = describePaymentDetails(payment, locale);
  return html`<h2>${locale.t(`payments.kinds.${payment.kind}.title`)}</h2>
    <p>${about}</p>
    ${renderTable(lines)} ${renderParagraphs([...limits, ...application])}`;
}

/** Builds the HTML page of a calculation, for `documents.sharePdf`. */
export function buildEstimatePage(calculation, { t, language, format }, today) {
  // A document can be read in a later year, so every date includes its year.
  const locale = { t, format: { ...format, date: format.fullDate } };
  const { result } = calculation;
  const paymentLines = result.payments.map((payment) => {
    const { title, timing, warnings, amount } = describePayment(payment, locale, today);
    return { label: title, detail: [timing, ...warnings].join('. '), value: amount };
  });

  const body = html`<p>${describeInputs(calculation, locale)}</p>
    <h2>${t('payments.inHand')}</h2>
    ${renderTable(paymentLines)} ${renderParagraphs(listEstimateNotes(calculation, t))}
    <h2>${t('payments.totals')}</h2>
    ${renderTable(describeTotals(result, locale))}
    <h2>${t('payments.byMonth')}</h2>
    ${renderTable(describeMonths(result, locale))}
    <p class="muted">${t('appName')} · ${describeRuleVersions(result, t)}. ${t('payments.disclaimer')}</p>
    ${result.payments.map((payment) => renderDetails(payment, locale))}`;
  return printablePage({ language, title: t('payments.title'), body });
}
