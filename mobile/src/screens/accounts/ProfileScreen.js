import { FAMILY_ROLES, MEMBER_ROLES } from '@frontbench/rules/roles';
import { ActivityIndicator } from 'react-native';
import { useFileExport } from '../../api/files';
import { useIsOnline } from '../../api/hooks';
import { useInstitute } from '../../api/institute';
import DeletionRow from '../../components/accounts/DeletionRow';
import IdentityCard from '../../components/accounts/IdentityCard';
import SignOutButton from '../../components/accounts/SignOutButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { useUser } from '../../stores/authStore';
import { colors } from '../../styles/theme';

function ScreenRow({ screen, params, ...rowProps }) {
  const openScreen = useOpenScreen();
  return <ListRow onPress={() => openScreen(screen, params)} {...rowProps} />;
}

function ShortcutRows({ user: { id, role } }) {
  const isStudent = role === 'student';
  return (
    <RowGroup>
      {FAMILY_ROLES.includes(role) && (
        <ScreenRow
          icon="people-outline"
          title={isStudent ? 'Linked parents' : 'Linked children'}
          screen="ParentLinks"
        />
      )}
      {isStudent && <ScreenRow icon="wallet-outline" title="Fees" screen="Fees" />}
      {isStudent && (
        <ScreenRow
          icon="checkmark-done-outline"
          title="Attendance"
          screen="Attendance"
          params={{ studentId: id }}
        />
      )}
      {MEMBER_ROLES.includes(role) && (
        <ScreenRow icon="download-outline" title="Downloads" screen="Downloads" />
      )}
      <ScreenRow
        icon="notifications-outline"
        title="Notification settings"
        screen="NotificationSettings"
      />
      <ScreenRow icon="calendar-outline" title="Add to your calendar" screen="CalendarFeed" />
    </RowGroup>
  );
}

function SignInRows({ user }) {
  return (
    <RowGroup>
      {useInstitute().hasPhoneSignIn && (
        <ScreenRow
          icon="call-outline"
          title="Phone number"
          subtitle={user.formattedPhone ?? user.phone ?? 'Not added'}
          screen="ChangeContact"
          params={{ channel: 'phone' }}
        />
      )}
      <ScreenRow
        icon="mail-outline"
        title="E-mail address"
        subtitle={user.email ?? 'Not added'}
        screen="ChangeContact"
        params={{ channel: 'email' }}
      />
      {Boolean(user.email) && (
        <ScreenRow
          icon="key-outline"
          title={user.hasPassword ? 'Change password' : 'Set a password'}
          screen="ChangePassword"
        />
      )}
      <ScreenRow icon="phone-portrait-outline" title="Signed-in devices" screen="Devices" />
    </RowGroup>
  );
}

function DataExportRow() {
  const isOnline = useIsOnline();
  const { mutate: exportFile, isPending } = useFileExport();
  return (
    <ListRow
      icon="archive-outline"
      title="Download my data"
      subtitle="Your records and uploads, as a ZIP file"
      trailing={
        isPending && <ActivityIndicator aria-label="Downloading" color={colors.boardLight} />
      }
      hasChevron={false}
      isDisabled={!isOnline || isPending}
      onPress={() => exportFile({ path: '/me/export', fileName: 'my-data.zip' })}
    />
  );
}

export default function ProfileScreen({ navigation }) {
  const user = useUser();
  return (
    <Screen title="Profile">
      <IdentityCard user={user} onEdit={() => navigation.navigate('EditProfile')} />
      <ShortcutRows user={user} />
      <Section title="Signing in">
        <SignInRows user={user} />
      </Section>
      <Section title="Your data">
        <RowGroup>
          <ScreenRow icon="shield-checkmark-outline" title="Privacy" screen="Privacy" />
          <DataExportRow />
          <DeletionRow />
        </RowGroup>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
