import { Button } from '../Button';
import { Dialog } from './Dialog';

export function DiscardDialog({ onKeep, onDiscard }) {
  return (
    <Dialog title="Discard your changes?" description="They have not been saved." onClose={onKeep}>
      <div className="form-actions">
        <Button onClick={onKeep}>Keep editing</Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </div>
    </Dialog>
  );
}
