import {
  CONTENT_FIELDS,
  LANGUAGES,
  splitWeekKey,
  timeInAlmaty,
  todayInAlmaty,
  toTypedDate,
  WEEK_KEYS,
  weekKey,
} from '@botam/domain';

export const formatNumber = (number) => number.toLocaleString('ru', { maximumFractionDigits: 6 });

export function getWeekLabel(translate, key) {
  const { stage, index } = splitWeekKey(key);
  return translate(index === 0 ? 'weeks.firstDays' : `weeks.${stage}`, { smart_count: index });
}

/** Returns the label of one option of the choice field `name`. */
export function getOptionLabel(translate, name, option) {
  return WEEK_KEYS.includes(option) ? getWeekLabel(translate, option) : translate(`options.${name}.${option}`);
}

/** Returns the label of a field path such as 'minutes', 'title.kk' or 'childcare.rate'. */
export function getFieldLabel(translate, kind, path) {
  const [name, child] = path.split('.');
  const label = translate(`resources.${kind}.fields.${name}`);
  if (!child) return label;
  if (LANGUAGES.includes(child)) return translate(`editor.inLanguage.${child}`, { label });
  return `${label}: ${translate(`ruleSets.parameters.${path}`)}`;
}

/** Returns the value at a field path as text. */
export function formatFieldValue(translate, kind, path, value) {
  const type = CONTENT_FIELDS[kind][path]?.type;
  if (value === null) return '';
  if (type === 'choice') return getOptionLabel(translate, path, value);
  if (type === 'choices') return value.map((option) => getOptionLabel(translate, path, option)).join(', ');
  if (type === 'list') return value.map(({ kk, ru }) => `${kk} · ${ru}`).join('\n');
  if (type === 'boolean') return translate(`ra.boolean.${value}`);
  if (type === 'date') return toTypedDate(value);
  return typeof value === 'number' ? String(value).replace('.', ',') : value;
}

/** Returns the title of an item, whose `data` may be incomplete. */
export function getItemTitle(translate, language, kind, data) {
  const week = weekKey(data.stage, data.index);
  if (kind === 'cards' && WEEK_KEYS.includes(week)) return getWeekLabel(translate, week);
  if (kind === 'rule-sets' && data.version) return translate('ruleSets.title', { version: data.version });

  const title = data.title ?? data.name ?? {};
  return title[language] || title.kk || title.ru || translate('content.untitled');
}

export function getVaccineAge(translate, { ageFrom, ageTo, ageUnit }) {
  if (ageFrom === null || ageTo === null) return '';
  return translate(`preview.vaccineAge.${ageUnit}`, { age: ageFrom === ageTo ? ageFrom : `${ageFrom}–${ageTo}` });
}

/** Formats an ISO timestamp in Kazakhstan's time, as '07.01.2027, 12:00'. */
export function formatTimestamp(timestamp) {
  const instant = new Date(timestamp);
  return `${toTypedDate(todayInAlmaty(instant))}, ${timeInAlmaty(instant)}`;
}

export function getAuthorLabel(translate, { author, imported }) {
  return author ?? translate(imported ? 'content.importAuthor' : 'content.deletedAuthor');
}
