import { useRemoveLink } from '../../api/parents';
import Button from '../Button';
import { confirmAction } from '../confirmAction';

/** Asks `question` (`{ title, message, confirmLabel }`), then deletes the link. */
export default function RemoveLinkButton({ linkId, question, ...buttonProps }) {
  const removeLink = useRemoveLink(linkId);

  async function confirmRemoval() {
    const options = { ...question, cancelLabel: 'Go back', isDestructive: true };
    if (await confirmAction(options)) removeLink.mutate();
  }

  return (
    <Button
      variant="dangerText"
      requiresNetwork
      isLoading={removeLink.isPending}
      onPress={confirmRemoval}
      {...buttonProps}
    />
  );
}
