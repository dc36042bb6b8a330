import { IoWarningOutline } from 'react-icons/io5';
import { Button, LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function CrashPage() {
  return (
    <main className="crash-page">
      <EmptyState
        icon={IoWarningOutline}
        title="This page could not be shown"
        message="Everything you saved is safe."
        action={
          <>
            <Button variant="primary" onClick={() => window.location.reload()}>
              Reload
            </Button>
            <LinkButton variant="text" to="/">
              Go to the overview
            </LinkButton>
          </>
        }
      />
    </main>
  );
}
