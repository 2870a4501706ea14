import {Stack} from '../../navigation/stack';
import {ClinicProfessionalScreen} from './ClinicProfessionalScreen';
import {ClinicTeamScreen} from './ClinicTeamScreen';
import {InvitationsScreen} from './InvitationsScreen';
import {InviteProfessionalScreen} from './InviteProfessionalScreen';

export type ClinicRoutes = {
  ClinicTeam: undefined;
  ClinicProfessional: {providerId: string};
  InviteProfessional: undefined;
  Invitations: undefined;
};

export const clinicScreens = (
  <Stack.Group>
    <Stack.Screen name="ClinicTeam" component={ClinicTeamScreen} />
    <Stack.Screen
      name="ClinicProfessional"
      component={ClinicProfessionalScreen}
    />
    <Stack.Screen
      name="InviteProfessional"
      component={InviteProfessionalScreen}
    />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
  </Stack.Group>
);
