import { useApiQuery } from '../../api/hooks';
import { LinkButton } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** Renders only while the list at `path` has items. */
function PendingWorkNotice({ path, params, link, children }) {
  const { data: page } = useApiQuery(path, { params: { ...params, limit: 1 } });
  if (!page?.items.length) return null;
  const action = (
    <LinkButton variant="text" to={link.to}>
      {link.label}
    </LinkButton>
  );
  return <Notice action={action}>{children}</Notice>;
}

export function PendingWorkNotices() {
  return (
    <>
      <PendingWorkNotice
        path="/payments"
        params={{ needsDecision: true }}
        link={{ to: '/fees/payments', label: 'Review payments' }}
      >
        Money has arrived that needs your decision.
      </PendingWorkNotice>
      <PendingWorkNotice
        path="/deletion-requests"
        link={{ to: '/deletion-requests', label: 'See requests' }}
      >
        Someone has asked for their data to be deleted.
      </PendingWorkNotice>
    </>
  );
}
