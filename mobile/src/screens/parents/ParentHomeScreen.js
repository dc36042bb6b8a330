import Chip from '../../components/Chip';
import ChildOverview from '../../components/parents/ChildOverview';
import ChildSwitcher from '../../components/parents/ChildSwitcher';
import LinkChildCard from '../../components/parents/LinkChildCard';
import PendingLinkCard from '../../components/parents/PendingLinkCard';
import { useChildSelection } from '../../components/parents/useChildSelection';
import Screen from '../../components/Screen';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNow } from '../../hooks/useNow';

export default function ParentHomeScreen({ navigation }) {
  const { formatLongDate } = useDateFormat();
  const now = useNow();
  const selection = useChildSelection();
  const { linksQuery, links, selectedLink } = selection;
  const pendingLinks = links.filter(({ status }) => status === 'pending');

  return (
    <Screen
      title="Your children"
      overline={formatLongDate(now)}
      query={linksQuery}
      headerContent={
        links.length > 0 && (
          <ChildSwitcher selection={selection}>
            <Chip
              isOnDark
              role="button"
              label="+ Link a child"
              onPress={() => navigation.navigate('LinkChild')}
            />
          </ChildSwitcher>
        )
      }
    >
      {() => (
        <>
          {links.length === 0 && <LinkChildCard />}
          {pendingLinks.map((link) => (
            <PendingLinkCard key={link.id} link={link} />
          ))}
          {selectedLink && <ChildOverview key={selectedLink.id} link={selectedLink} />}
        </>
      )}
    </Screen>
  );
}
