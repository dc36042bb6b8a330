import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import { useCalendarFeed, useCreateCalendarFeed, useRevokeCalendarFeed } from '../../api/home';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { confirmAction } from '../../components/confirmAction';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { showErrorToast, showSuccessToast } from '../../components/toasts';
import { useDateFormat } from '../../hooks/useDateFormat';

function FeedLinkCard({ url }) {
  // Android has no built-in handler for the webcal scheme.
  const canSubscribe = Platform.OS === 'ios';

  async function copyLink() {
    if (await setStringAsync(url)) showSuccessToast('Link copied');
    else showErrorToast('Could not copy the link. Select it and copy it yourself.');
  }

  async function subscribeInCalendar() {
    try {
      await Linking.openURL(url.replace(/^https?/, 'webcal'));
    } catch {
      showErrorToast('No calendar app could open the link. Copy it instead.');
    }
  }

  return (
    <Card tone="cream">
      <AppText variant="heading">Your private link</AppText>
      <AppText variant="caption" selectable>
        {url}
      </AppText>
      <AppText>
        In your calendar, add a calendar “from URL” and paste this link. For Google Calendar, do it
        on the website. The link is shown only now, and anyone who has it can see your timetable.
      </AppText>
      {canSubscribe && <Button label="Add to Calendar" onPress={subscribeInCalendar} />}
      <Button
        variant={canSubscribe ? 'secondary' : 'primary'}
        icon="copy-outline"
        label="Copy link"
        onPress={copyLink}
      />
    </Card>
  );
}

export default function CalendarFeedScreen() {
  const feedQuery = useCalendarFeed();
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  const { formatDate } = useDateFormat();

  async function endCurrentLink(confirmLabel, mutation) {
    const message = 'Calendars that use your current link will stop updating.';
    if (!(await confirmAction({ title: `${confirmLabel}?`, message, confirmLabel }))) return;
    createFeed.reset();
    mutation.mutate();
  }

  return (
    <Screen title="Calendar reminders" query={feedQuery}>
      {({ createdAt }) => (
        <>
          {createFeed.data && <FeedLinkCard url={createFeed.data.url} />}
          {createdAt ? (
            <Card>
              <AppText variant="heading">Your calendar link is on</AppText>
              <AppText>
                It was made on {formatDate(createdAt)}. If you have lost it, make a new one.
              </AppText>
              <Button
                variant="secondary"
                label="Make a new link"
                requiresNetwork
                isLoading={createFeed.isPending}
                onPress={() => endCurrentLink('Replace link', createFeed)}
              />
              <Button
                variant="dangerText"
                label="Turn the link off"
                requiresNetwork
                isLoading={revokeFeed.isPending}
                onPress={() => endCurrentLink('Turn off', revokeFeed)}
              />
            </Card>
          ) : (
            !createFeed.data && (
              <EmptyState
                icon="alarm-outline"
                title="Never miss a class"
                message="Add classes, tests and due dates to your phone’s own calendar. It then reminds you even while this app is closed."
                action={
                  <Button
                    label="Make my link"
                    requiresNetwork
                    isLoading={createFeed.isPending}
                    onPress={() => createFeed.mutate()}
                  />
                }
              />
            )
          )}
        </>
      )}
    </Screen>
  );
}
