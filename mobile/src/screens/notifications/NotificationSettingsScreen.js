import { NOTIFICATION_KINDS } from '@frontbench/rules/notifications';
import { View } from 'react-native';
import { useIsOnline } from '../../api/hooks';
import { useNotificationSettings, useUpdateNotificationSetting } from '../../api/notifications';
import AppText from '../../components/AppText';
import Toggle from '../../components/forms/Toggle';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useUser } from '../../stores/authStore';
import { layout } from '../../styles/layout';
import styles from '../../styles/notifications/settingsStyles';

const CHANNEL_LABELS = { inApp: 'In app', email: 'E-mail' };
// A column is as wide as its switch at any text size.
const MAX_COLUMN_LABEL_FONT_SCALE = 1.3;

function SettingRow({ setting }) {
  const { label, isEmailOnly } = NOTIFICATION_KINDS[setting.kind];
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const updateSetting = useUpdateNotificationSetting(setting.kind);
  const values = { ...setting, ...(updateSetting.isPending && updateSetting.variables) };
  return (
    <View style={styles.row}>
      <AppText variant="strong" style={hasLargeText ? styles.fullWidthLabel : layout.fill}>
        {label}
      </AppText>
      {Object.entries(CHANNEL_LABELS).map(([channel, channelLabel]) => (
        <View key={channel} style={styles.channelColumn}>
          {(channel === 'email' || !isEmailOnly) && (
            <Toggle
              label={`${label}: ${channelLabel}`}
              value={values[channel]}
              isDisabled={!isOnline}
              onChange={(isEnabled) => updateSetting.mutate({ [channel]: isEnabled })}
            />
          )}
        </View>
      ))}
    </View>
  );
}

export default function NotificationSettingsScreen() {
  const hasEmail = Boolean(useUser().email);
  return (
    <Screen title="Notification settings" query={useNotificationSettings()}>
      {({ items }) => (
        <>
          <AppText variant="caption">
            Choose what pops up in the app and what is e-mailed. Everything still appears under the
            bell.
            {!hasEmail && ' To get e-mails, add an address in your profile.'}
          </AppText>
          <RowGroup>
            <View style={styles.row}>
              {Object.values(CHANNEL_LABELS).map((channelLabel) => (
                <View key={channelLabel} style={styles.channelColumn}>
                  <AppText variant="caption" maxFontSizeMultiplier={MAX_COLUMN_LABEL_FONT_SCALE}>
                    {channelLabel}
                  </AppText>
                </View>
              ))}
            </View>
            {items.map((setting) => (
              <SettingRow key={setting.kind} setting={setting} />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
