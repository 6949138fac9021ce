import { use } from 'react';
import { LocaleContext } from '../context/LocaleContext.js';

/** Returns `t`, the user's `language`, and `format` for dates, numbers and errors in that language. */
export const useLocale = () => use(LocaleContext);
