import IconButton from '../IconButton';

export default function FullScreenButton({ isFullScreen, onChange, style }) {
  return (
    <IconButton
      icon={isFullScreen ? 'contract' : 'expand'}
      label={isFullScreen ? 'Exit full screen' : 'Full screen'}
      isOnDark
      style={style}
      onPress={() => onChange(!isFullScreen)}
    />
  );
}
