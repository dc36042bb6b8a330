import { Modal } from 'react-native';

/** The browser's Modal keeps keyboard focus inside and closes on Escape. */
export default function FocusTrap({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
