import { useUser } from '../../stores/authStore';
import Button from '../Button';

export default function HandButton({ liveClass }) {
  const { ownHand, isJoined, sendCommand } = liveClass;
  if (useUser().role !== 'student') return null;
  return (
    <Button
      variant="gold"
      isCompact
      icon={ownHand ? 'hand-right' : 'hand-right-outline'}
      label={ownHand ? 'Lower hand' : 'Raise hand'}
      maxFontSizeMultiplier={1.2}
      isDisabled={!isJoined}
      onPress={() => sendCommand(ownHand ? 'hand:lower' : 'hand:raise')}
    />
  );
}
