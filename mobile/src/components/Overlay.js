import { useEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';

// iOS drops a modal that is presented while another is still going away, as when a menu leads to a question.
const HANDOVER_MS = 60;

/** The layer under sheets and dialogs. As a native modal it takes the screen reader's focus, and gives it back. */
export default function Overlay({ label, onDismiss, children }) {
  const [visible, setVisible] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setVisible(true), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
