package httpapi

import (
	"context"

	"vizita.app/server/internal/notification"
)

// ListNotifications implements GET /notifications.
func (h *Handlers) ListNotifications(
	ctx context.Context, request ListNotificationsRequestObject,
) (ListNotificationsResponseObject, error) {
	list, err := h.Notifications.List(ctx, getActor(ctx), getPageNumber(request.Params.Page))
	if err != nil {
		return nil, err
	}
	return ListNotifications200JSONResponse{
		Items:       mapSlice(list.Items, encodeNotification),
		NextPage:    list.NextPage,
		UnreadCount: list.UnreadCount,
	}, nil
}

// MarkNotificationRead implements PATCH /notifications/{id}/read.
func (h *Handlers) MarkNotificationRead(
	ctx context.Context, request MarkNotificationReadRequestObject,
) (MarkNotificationReadResponseObject, error) {
	return MarkNotificationRead204Response{}, h.Notifications.MarkRead(ctx, getActor(ctx), request.ID)
}

// MarkAllNotificationsRead implements PATCH /notifications/read.
func (h *Handlers) MarkAllNotificationsRead(
	ctx context.Context, _ MarkAllNotificationsReadRequestObject,
) (MarkAllNotificationsReadResponseObject, error) {
	return MarkAllNotificationsRead204Response{}, h.Notifications.MarkAllRead(ctx, getActor(ctx))
}

func encodeNotification(item notification.Notification) Notification {
	return Notification{
		ID:            item.ID,
		Type:          NotificationType(item.Type),
		MembershipID:  item.MembershipID,
		Role:          Role(item.Role),
		BookingID:     item.BookingID,
		RequestID:     item.RequestID,
		InvitationID:  item.InvitationID,
		ProviderID:    &item.ProviderID,
		ProviderName:  &item.ProviderName,
		PatientName:   item.PatientName,
		Start:         item.StartsAt,
		PreviousStart: item.PreviousStart,
		ReadAt:        item.ReadAt,
		CreatedAt:     item.CreatedAt,
	}
}
