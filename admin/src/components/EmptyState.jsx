import { IoFileTrayOutline } from 'react-icons/io5';
import '../css/feedback.css';

export function EmptyState({ icon: Icon = IoFileTrayOutline, title, message, action }) {
  return (
    <div className="empty-state">
      <Icon aria-hidden />
      <strong>{title}</strong>
      {message && <p className="muted">{message}</p>}
      {action}
    </div>
  );
}
