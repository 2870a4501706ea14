import {Header, Screen} from '../../components';

export function SignInScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
