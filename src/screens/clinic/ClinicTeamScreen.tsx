import {Header, Screen} from '../../components';

export function ClinicTeamScreen() {
  return <Screen header={<Header />}>{null}</Screen>;
}
