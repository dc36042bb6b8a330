import { useApiMutation } from '../../api/hooks';
import { issueInviteCode } from '../../api/people';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { LocalTime } from '../../components/LocalTime';
import { StatTiles } from '../../components/StatTiles';

export function InviteCodeButton({ student }) {
  const {
    data: invite,
    isPending,
    mutate,
    reset,
  } = useApiMutation(() => issueInviteCode(student.id));
  return (
    <>
      <Button variant="text" isBusy={isPending} onClick={mutate}>
        Invite code
      </Button>
      {invite && (
        <Dialog
          title={`Invite a parent of ${student.name}`}
          description="The parent enters this code in the app, once. You or the student then approve the link."
          onClose={reset}
        >
          <StatTiles
            tiles={[
              { label: 'Invite code', value: invite.inviteCode },
              { label: 'Valid until', value: <LocalTime time={invite.inviteExpiresAt} /> },
            ]}
          />
          <div className="form-actions">
            <Button variant="primary" onClick={reset}>
              Done
            </Button>
          </div>
        </Dialog>
      )}
    </>
  );
}
