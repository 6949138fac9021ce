import { toTypedDate } from '@botam/domain';

export const formatSignOff = (translate, language, { reviewer, credential, date }) =>
  translate('signOff.line', { reviewer, credential: credential[language], date: toTypedDate(date) });
