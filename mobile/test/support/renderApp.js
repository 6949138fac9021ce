import { render, screen } from '@testing-library/react-native';
import { Linking, RefreshControl } from 'react-native';
import { DatePicker } from '../../../dev/app/standIns/DatePicker.js';
import App from '../../App.js';
import { createI18n } from '../../src/i18n/createI18n.js';

/** Renders the whole app on `device` at the deep link `path`, and waits for the first heading. Returns `{ t }`. */
export async function renderApp(device, { path } = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `botam://${path}` : null);

  render(<App services={{ DatePicker, RefreshControl, ...device.services }} />);
  await screen.findAllByRole('heading', {}, { timeout: 100_000 });
  return { t: createI18n(device.services.language).t };
}
