import {randomUUID} from 'node:crypto';
import type {
  Invitation,
  InvitationList,
  Notification,
  NotificationList,
  Session,
} from '../../src/api/generated';
import type {FakeApi, FakeRequest} from './FakeApi';
import {getRecord, paginate} from './state';

export function addNotificationRoutes(api: FakeApi) {
  serveNotifications(api, []);
  serveInvitations(api, []);
}

/** An unread confirmation for the membership of `session` with `fields.role`, the patient by default. */
export function buildNotification(
  session: Session,
  fields: Partial<Notification> = {},
): Notification {
  const {role = 'patient'} = fields;
  const membership = session.memberships.find(other => other.role === role);
  if (!membership) {
    throw new Error(`session has no membership with role ${role}.`);
  }
  return {
    id: randomUUID(),
    type: 'bookingConfirmed',
    membershipId: membership.id,
    role,
    providerName: 'Dr. Arta Krasniqi',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Serves `notifications`, and keeps their read state. */
export function serveNotifications(
  api: FakeApi,
  notifications: Notification[],
) {
  const markRead = (notification: Notification) => {
    notification.readAt = new Date().toISOString();
  };
  api.on<NotificationList>('GET /notifications', request => ({
    ...paginate(notifications, request),
    unreadCount: notifications.filter(({readAt}) => !readAt).length,
  }));
  api.on('PATCH /notifications/read', () => notifications.forEach(markRead));
  api.on('PATCH /notifications/:id/read', ({params}) =>
    markRead(getRecord(notifications, params.id)),
  );
}

/** Serves `invitations`. Answering one removes it. */
export function serveInvitations(api: FakeApi, invitations: Invitation[]) {
  let openInvitations = invitations;
  const closeInvitation = ({params}: FakeRequest) => {
    openInvitations = openInvitations.filter(({id}) => id !== params.id);
  };
  api.on<InvitationList>('GET /invitations', request =>
    paginate(openInvitations, request),
  );
  api.on('PATCH /invitations/:id/accept', closeInvitation);
  api.on('PATCH /invitations/:id/decline', closeInvitation);
}
