import { useCallback, useMemo, useState } from 'react';
import { FeedbackContext } from '../context/FeedbackContext.js';
import ConfirmDialog from './ConfirmDialog.js';
import Toast from './Toast.js';

export default function FeedbackProvider({ children }) {
  const [message, setMessage] = useState(null);
  const [question, setQuestion] = useState(null);
  const [toastOffset, setToastOffset] = useState(0);
  const hideMessage = useCallback(() => setMessage(null), []);

  const feedback = useMemo(
    () => ({
      toast: (text, options) => setMessage({ text, ...options }),
      setToastOffset,
      confirm: (dialogProps) =>
        new Promise((onAnswer) => setQuestion({ ...dialogProps, onAnswer })).finally(() => setQuestion(null)),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message && <Toast {...message} bottomOffset={toastOffset} onGone={hideMessage} />}
      {question && <ConfirmDialog {...question} />}
    </FeedbackContext>
  );
}
