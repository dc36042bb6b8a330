import { formatCount } from '@frontbench/rules/text';
import { View } from 'react-native';
import { useUser } from '../../stores/authStore';
import styles from '../../styles/classroom/roomStyles';
import { colors } from '../../styles/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import DataSaverButton from './DataSaverButton';
import EndClassButton from './EndClassButton';

export default function ClassHeaderActions({ session, liveClass }) {
  const isStudent = useUser().role === 'student';
  const { participantCount } = liveClass;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${formatCount(participantCount, 'student')} attending`}
        style={styles.participantCount}
      >
        <Icon name="people" size={18} color={colors.goldOnDark} />
        <AppText color={colors.goldOnDark} maxFontSizeMultiplier={1.2}>
          {participantCount}
        </AppText>
      </View>
      {isStudent ? <DataSaverButton /> : <EndClassButton session={session} liveClass={liveClass} />}
    </>
  );
}
