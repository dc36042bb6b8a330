import { SLOW_CHAT_SECONDS } from '@frontbench/rules/classroom';
import { useState } from 'react';
import { View } from 'react-native';
import styles from '../../styles/classroom/roomStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import BoardDocumentDialog from './BoardDocumentDialog';
import NewPollDialog from './NewPollDialog';
import OptionSheet from './OptionSheet';

const CHAT_MODE_LABELS = {
  open: 'Open to everyone',
  slow: `Slow: a message every ${SLOW_CHAT_SECONDS} s`,
  closed: 'Closed to students',
};

function ControlButton({ icon, label, isSelected = false, ...touchableProps }) {
  const color = isSelected ? colors.board : colors.goldOnDark;
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      style={[styles.control, isSelected && styles.selectedControl]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Touchable>
  );
}

function describeMicrophoneControl(room) {
  if (room.microphoneProblem) {
    return { icon: 'mic-off', label: 'No mic', onPress: room.retryMicrophone };
  }
  return {
    icon: room.isMuted ? 'mic-off' : 'mic-outline',
    label: room.isMuted ? 'Mic off' : 'Mic on',
    isSelected: room.isMuted,
    onPress: () => room.setIsMuted(!room.isMuted),
  };
}

function listPresenterControls(room, openDialog) {
  if (!room.isPresenting) {
    const onPress = () => room.postMessage({ type: 'present' });
    return [
      room.connection === 'connected' && { icon: 'videocam-outline', label: 'Present', onPress },
    ];
  }
  const describeSource = (source, icon, label) => ({
    icon,
    label,
    isSelected: room.source === source,
    // react-native-web ignores accessibilityState.
    'aria-pressed': room.source === source,
    onPress: () => room.postMessage({ type: 'setSource', source }),
  });
  return [
    describeMicrophoneControl(room),
    describeSource('camera', 'videocam-outline', 'Camera'),
    room.canShareScreen && describeSource('screen', 'desktop-outline', 'Screen'),
    describeSource('board', 'easel-outline', 'Board'),
    { icon: 'document-text-outline', label: 'PDF', onPress: () => openDialog('document') },
  ];
}

export default function TeacherControls({ session, liveClass, room }) {
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const controls = [
    ...listPresenterControls(room, setDialogName),
    { icon: 'stats-chart-outline', label: 'Poll', onPress: () => setDialogName('poll') },
    { icon: 'chatbubbles-outline', label: 'Chat', onPress: () => setDialogName('chat') },
  ];

  return (
    <View role="toolbar" aria-label="Teaching tools" style={styles.controls}>
      {controls.filter(Boolean).map((control) => (
        <ControlButton key={control.label} {...control} />
      ))}
      {dialogName === 'document' && (
        <BoardDocumentDialog batchId={session.batchId} room={room} onDismiss={closeDialog} />
      )}
      {dialogName === 'poll' && <NewPollDialog liveClass={liveClass} onDismiss={closeDialog} />}
      {dialogName === 'chat' && (
        <OptionSheet
          title="Class chat"
          labels={CHAT_MODE_LABELS}
          value={liveClass.chatMode}
          onChange={(chatMode) => liveClass.sendCommand('class:set-chat-mode', { chatMode })}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}
