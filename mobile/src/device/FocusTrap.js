/**
 * On phones Paper's dialog confines screen readers and handles Back by itself. A native Modal is
 * avoided: iOS cannot present a picker or a second modal while one is being dismissed.
 */
export default function FocusTrap({ children }) {
  return children;
}
