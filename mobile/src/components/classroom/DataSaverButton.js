import { useState } from 'react';
import { useVideoQualityStore } from '../../stores/videoQualityStore';
import IconButton from '../IconButton';
import OptionSheet from './OptionSheet';

const QUALITY_LABELS = {
  auto: 'Best picture for my network',
  small: 'Small picture, less data',
  audio: 'Sound only, least data',
};

export default function DataSaverButton() {
  const [isOpen, setIsOpen] = useState(false);
  const { quality } = useVideoQualityStore();
  return (
    <>
      <IconButton
        icon={quality === 'auto' ? 'cellular-outline' : 'leaf'}
        label="Data saver"
        isOnDark
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Data saver"
          labels={QUALITY_LABELS}
          value={quality}
          onChange={(value) => useVideoQualityStore.setState({ quality: value })}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
