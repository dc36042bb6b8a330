import { createNativeStackNavigator } from '@react-navigation/native-stack';
import SignInScreen from '../screens/accounts/SignInScreen';
import NavigationRoot from './NavigationRoot';

const Stack = createNativeStackNavigator();

// The wildcard leaves the address unchanged, so the signed-in navigator opens it afterwards.
const linkingConfig = { screens: { SignIn: { path: 'sign-in', alias: ['*'] } } };

export default function SignedOutApp() {
  return (
    <NavigationRoot linkingConfig={linkingConfig}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
