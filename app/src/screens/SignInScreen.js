import { Screen } from '../components/common/Screen';

export function SignInScreen() {
  return <Screen title="SignIn" />;
}
