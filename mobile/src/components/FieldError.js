import { useTranslation } from 'react-i18next';
import ErrorText from './ErrorText.js';

/** Translates a react-hook-form `error`, whose message is an error code. */
export default function FieldError({ error }) {
  const { t } = useTranslation();
  return <ErrorText text={error && t([`fields.${error.message}`, 'fields.invalid'])} />;
}
