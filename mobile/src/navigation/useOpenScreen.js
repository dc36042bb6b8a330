import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useUser } from '../stores/authStore';
import { TAB_NAMES_BY_ROLE } from './tabs';

export function createOpenTabAction(tabName, params) {
  return CommonActions.navigate('Tabs', { screen: tabName, params }, { pop: true });
}

/** Returns `openScreen(name, params)`, which works whether or not `name` is a tab for this role. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const { role } = useUser();
  return (name, params) => {
    // The second tap of a double tap arrives after the calling screen has lost focus.
    if (!navigation.isFocused()) return;
    const isTab = TAB_NAMES_BY_ROLE[role].includes(name);
    navigation.dispatch(
      isTab ? createOpenTabAction(name, params) : StackActions.push(name, params),
    );
  };
}
