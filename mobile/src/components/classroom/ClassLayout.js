import { isStaff } from '@frontbench/rules/roles';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useFullScreen } from '../../device/useFullScreen';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/classroom/roomStyles';
import Screen from '../Screen';
import ClassBanner from './ClassBanner';
import ClassChat from './ClassChat';
import ClassHeaderActions from './ClassHeaderActions';
import ClassStage from './ClassStage';
import HandQueue from './HandQueue';
import KeepAwake from './KeepAwake';
import PollCard from './PollCard';
import TeacherControls from './TeacherControls';

const SIDE_BY_SIDE_MIN_WIDTH = 600;

/** Every layout has the same element tree, because remounting the stage would drop the video. */
export default function ClassLayout({ session, liveClass, room }) {
  const isTeacher = isStaff(useUser());
  const { width, height } = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSideBySide = width > height && width >= SIDE_BY_SIDE_MIN_WIDTH;
  const fillsHeight = isSideBySide || isFullScreen;
  const hasActivity = liveClass.poll !== null || liveClass.hands.length > 0;

  return (
    <Screen
      title={session.title}
      isScrollable={false}
      isFullWidth
      isHeaderHidden={isFullScreen}
      headerActions={<ClassHeaderActions session={session} liveClass={liveClass} room={room} />}
    >
      <KeepAwake />
      <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
        <View style={fillsHeight && styles.stacked}>
          <ClassStage
            liveClass={liveClass}
            room={room}
            fillsHeight={fillsHeight}
            isCollapsed={isKeyboardVisible}
            isFullScreen={isFullScreen}
            onFullScreenChange={setIsFullScreen}
          />
          {isTeacher && (
            <View style={isKeyboardVisible && styles.hidden}>
              <TeacherControls session={session} liveClass={liveClass} room={room} />
            </View>
          )}
          <ClassBanner liveClass={liveClass} room={room} />
        </View>
        <View
          style={[isSideBySide ? styles.sidePanel : styles.stacked, isFullScreen && styles.hidden]}
        >
          {hasActivity && !isKeyboardVisible && (
            <ScrollView
              tabIndex={0}
              style={styles.activity}
              contentContainerStyle={styles.activityContent}
            >
              {liveClass.poll && <PollCard liveClass={liveClass} isTeacher={isTeacher} />}
              {liveClass.hands.length > 0 && <HandQueue liveClass={liveClass} />}
            </ScrollView>
          )}
          <ClassChat liveClass={liveClass} showsEmptyHint={liveClass.isJoined && !hasActivity} />
        </View>
      </View>
    </Screen>
  );
}
