/** Fills the calculator's text fields, given by form field name, and submits it. */
export async function submitCalculator({ t, field, button }, values) {
  for (const [name, value] of Object.entries(values)) await field(t(`payments.form.${name}`)).fill(value);
  await button(t('payments.calculate')).click();
}

export const getPaymentRow = ({ t, button }, kind) => button(new RegExp(`^${t(`payments.kinds.${kind}.title`)}`));
