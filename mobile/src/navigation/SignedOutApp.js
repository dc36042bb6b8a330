import NavigationRoot from './NavigationRoot';

export default function SignedOutApp() {
  return <NavigationRoot linkingConfig={{ screens: {} }} />;
}
