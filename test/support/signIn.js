import { expect } from '@playwright/test';

/** From the sign-in screen, through the emailed code. */
export async function signIn(phone, { inbox }, email) {
  const { t } = phone;
  await phone.radio(t('signIn.email')).click();
  await phone.field(t('signIn.emailLabel')).fill(email);
  await phone.button(t('signIn.getCode')).click();
  await expect(phone.heading(t('signIn.codeTitle'))).toBeVisible();
  await phone.field(t('signIn.codeLabel')).fill(inbox.messages[0].code);
}
