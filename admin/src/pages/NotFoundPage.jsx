import { IoCompassOutline } from 'react-icons/io5';
import { LinkButton } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={IoCompassOutline}
          title="There is nothing at this address"
          action={<LinkButton to="/">Go to the overview</LinkButton>}
        />
      </Card>
    </Page>
  );
}
