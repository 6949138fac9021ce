import { useLocale } from '../hooks/useLocale.js';
import ErrorText from './ErrorText.js';

/** Translates a react-hook-form `error`, whose message is an error code. */
export default function FieldError({ error }) {
  const { t } = useLocale();
  return <ErrorText text={error && t([`fields.${error.message}`, 'fields.invalid'])} />;
}
