import {Stack} from '../../navigation/stack';
import {ClinicTeamScreen} from './ClinicTeamScreen';
import {InvitationsScreen} from './InvitationsScreen';

export type ClinicRoutes = {
  ClinicTeam: undefined;
  Invitations: undefined;
};

export const clinicScreens = (
  <Stack.Group>
    <Stack.Screen name="ClinicTeam" component={ClinicTeamScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
  </Stack.Group>
);
