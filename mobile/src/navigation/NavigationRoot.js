import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { client } from '../api/client';
import { InstituteContext } from '../api/institute';
import { ConfirmDialogHost } from '../components/confirmAction';
import Icon from '../components/Icon';
import LaunchView from '../components/LaunchView';
import QueryState from '../components/QueryState';
import { ToastHost } from '../components/toasts';
import { layout } from '../styles/layout';
import { paperTheme } from '../styles/paperTheme';
import { colors } from '../styles/theme';

const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.board, background: colors.page },
};
const paperSettings = { icon: (props) => <Icon {...props} /> };

/** The providers shared by the signed-in and the signed-out navigators. */
export default function NavigationRoot({ linkingConfig, children }) {
  const instituteQuery = useQuery({
    queryKey: ['institute'],
    queryFn: () => client.get('/institute'),
    // Refetching keeps this entry among the newest, which are the ones persisted for offline use.
    refetchInterval: 10 * 60_000,
  });
  const institute = instituteQuery.data;

  if (!institute) {
    if (!instituteQuery.isError && !instituteQuery.isPaused) return <LaunchView />;
    return (
      <View style={[layout.fill, layout.centered]}>
        <QueryState query={instituteQuery} />
      </View>
    );
  }

  return (
    <InstituteContext value={institute}>
      <NavigationContainer
        theme={navigationTheme}
        linking={{ prefixes: ['frontbench://'], config: { path: 'app', ...linkingConfig } }}
        fallback={<LaunchView />}
        documentTitle={{
          formatter: (options) => [options?.title, institute.name].filter(Boolean).join(' · '),
        }}
      >
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          {children}
          <ConfirmDialogHost />
        </PaperProvider>
        <ToastHost />
      </NavigationContainer>
    </InstituteContext>
  );
}
