// The ten national digits start with a 7 of their own, so a leading 7 or 8 is a prefix only when there are eleven.
const KAZAKHSTAN_MOBILE = /^(?:\+?[78]|007)?(7(?:0[0-25-8]|47|6[0-4]|7[15-8]|85)\d{7})$/;
// Numbers copied from a contact card come wrapped in invisible direction marks.
const PUNCTUATION = /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;

/** '+77011234567' for any way of writing a Kazakhstan mobile number; null for anything else. */
export function normalizePhone(text) {
  const national = KAZAKHSTAN_MOBILE.exec(text.replace(PUNCTUATION, ''))?.[1];
  return national ? `+7${national}` : null;
}

/** Returns '+7 701 123 45 67', with non-breaking spaces. */
export const formatPhone = (phone) =>
  phone.replace(/^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/, '+7\u00a0$1\u00a0$2\u00a0$3\u00a0$4');
