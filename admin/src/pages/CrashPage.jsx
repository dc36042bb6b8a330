import { IoWarningOutline } from 'react-icons/io5';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function CrashPage() {
  return (
    <main>
      <EmptyState
        icon={IoWarningOutline}
        title="This page could not be shown"
        message="Everything you saved is safe."
        action={<Button onClick={() => window.location.reload()}>Reload</Button>}
      />
    </main>
  );
}
