package httpapi

import (
	"context"

	"vizita.app/server/internal/clinic"
)

// GetClinicTeam implements GET /clinics/{id}/team.
func (h *Handlers) GetClinicTeam(
	ctx context.Context, request GetClinicTeamRequestObject,
) (GetClinicTeamResponseObject, error) {
	team, err := h.Clinics.GetTeam(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetClinicTeam200JSONResponse{
		Professionals: mapSlice(team.Professionals, encodeTeamProfessional),
		Managers:      mapSlice(team.Managers, encodeTeamManager),
		Invitations:   mapSlice(team.Invitations, encodeInvitation),
	}, nil
}

// CreateClinicProfessional implements POST /clinics/{id}/professionals.
func (h *Handlers) CreateClinicProfessional(
	ctx context.Context, request CreateClinicProfessionalRequestObject,
) (CreateClinicProfessionalResponseObject, error) {
	listing, err := h.Clinics.CreateProfessional(ctx, getActor(ctx), request.ID, decodeProviderInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateClinicProfessional201JSONResponse(encodeListing(listing)), nil
}

// RemoveClinicManager implements DELETE /clinics/{id}/managers/{membershipId}.
func (h *Handlers) RemoveClinicManager(
	ctx context.Context, request RemoveClinicManagerRequestObject,
) (RemoveClinicManagerResponseObject, error) {
	return RemoveClinicManager204Response{}, h.Clinics.RemoveManager(ctx, getActor(ctx), request.ID, request.MembershipID)
}

// UnlinkProvider implements DELETE /providers/{id}/clinic.
func (h *Handlers) UnlinkProvider(
	ctx context.Context, request UnlinkProviderRequestObject,
) (UnlinkProviderResponseObject, error) {
	return UnlinkProvider204Response{}, h.Clinics.Unlink(ctx, getActor(ctx), request.ID)
}

// CreateInvitation implements POST /clinics/{id}/invitations.
func (h *Handlers) CreateInvitation(
	ctx context.Context, request CreateInvitationRequestObject,
) (CreateInvitationResponseObject, error) {
	invitation, err := h.Clinics.Invite(ctx, getActor(ctx), request.ID, clinic.InvitationInput{
		Kind:       clinic.InvitationKind(request.Body.Kind),
		ProviderID: getOrZero(request.Body.ProviderID),
		Email:      getOrZero(request.Body.Email),
	})
	if err != nil {
		return nil, err
	}
	return CreateInvitation201JSONResponse(encodeInvitation(invitation)), nil
}

// ListInvitations implements GET /invitations.
func (h *Handlers) ListInvitations(
	ctx context.Context, request ListInvitationsRequestObject,
) (ListInvitationsResponseObject, error) {
	page, err := h.Clinics.ListInvitations(ctx, getActor(ctx), getPageNumber(request.Params.Page))
	if err != nil {
		return nil, err
	}
	return ListInvitations200JSONResponse{Items: mapSlice(page.Items, encodeInvitation), NextPage: page.NextPage}, nil
}

// AcceptInvitation implements PATCH /invitations/{id}/accept.
func (h *Handlers) AcceptInvitation(
	ctx context.Context, request AcceptInvitationRequestObject,
) (AcceptInvitationResponseObject, error) {
	return AcceptInvitation204Response{}, h.Clinics.Accept(ctx, getActor(ctx), request.ID)
}

// DeclineInvitation implements PATCH /invitations/{id}/decline.
func (h *Handlers) DeclineInvitation(
	ctx context.Context, request DeclineInvitationRequestObject,
) (DeclineInvitationResponseObject, error) {
	return DeclineInvitation204Response{}, h.Clinics.Decline(ctx, getActor(ctx), request.ID)
}

// RevokeInvitation implements DELETE /invitations/{id}.
func (h *Handlers) RevokeInvitation(
	ctx context.Context, request RevokeInvitationRequestObject,
) (RevokeInvitationResponseObject, error) {
	return RevokeInvitation204Response{}, h.Clinics.Revoke(ctx, getActor(ctx), request.ID)
}

func encodeTeamProfessional(professional clinic.Professional) TeamProfessional {
	return TeamProfessional{
		Provider:    encodeProviderSummary(professional.Provider),
		ReviewState: ReviewState(professional.ReviewState),
		HasOwner:    professional.HasOwner,
	}
}

func encodeTeamManager(manager clinic.Manager) TeamManager {
	return TeamManager{MembershipID: manager.MembershipID, DisplayName: manager.DisplayName, Email: manager.Email}
}

func encodeInvitation(invitation clinic.Invitation) Invitation {
	return Invitation{
		ID:        invitation.ID,
		Kind:      InvitationKind(invitation.Kind),
		Clinic:    mapPointer(invitation.Clinic, encodeProviderSummary),
		Provider:  mapPointer(invitation.Provider, encodeProviderSummary),
		Email:     invitation.Email,
		CreatedAt: invitation.CreatedAt,
	}
}
