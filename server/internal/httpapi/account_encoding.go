package httpapi

import "vizita.app/server/internal/account"

func encodeSession(session account.Session) Session {
	encoded := encodeAccount(session.Account)
	return Session{Token: session.Token, User: encoded.User, Memberships: encoded.Memberships}
}

func encodeAccount(source account.Account) Account {
	user := source.User
	return Account{
		User: User{
			ID:               user.ID,
			Email:            user.Email,
			DisplayName:      user.DisplayName,
			Language:         Language(user.Language),
			RemindersEnabled: user.RemindersEnabled,
			HasPassword:      user.HasPassword,
			LastContactPhone: user.LastContactPhone,
			CreatedAt:        user.CreatedAt,
		},
		Memberships: mapSlice(source.Memberships, encodeMembership),
	}
}

func encodeMembership(membership account.Membership) Membership {
	return Membership{
		ID:                  membership.ID,
		UserID:              membership.UserID,
		Role:                Role(membership.Role),
		Active:              true,
		ProviderID:          membership.ProviderID,
		ProviderName:        membership.ProviderName,
		PhotoURL:            mapPointer(membership.PhotoID, formatCardPhotoURL),
		ReviewState:         (*ReviewState)(membership.ReviewState),
		PendingRequestCount: membership.PendingRequestCount,
	}
}
