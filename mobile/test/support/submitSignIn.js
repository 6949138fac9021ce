import { fireEvent, screen } from '@testing-library/react-native';

/** Enters `email` on the open sign-in screen, and then a code. */
export async function submitSignIn(email, t) {
  fireEvent.press(await screen.findByRole('radio', { name: t('signIn.email') }));
  fireEvent.changeText(await screen.findByLabelText(t('signIn.emailLabel')), email);
  fireEvent.press(screen.getByLabelText(t('signIn.getCode')));
  fireEvent.changeText(await screen.findByTestId('otp-input-hidden', { includeHiddenElements: true }), '123456');
}
