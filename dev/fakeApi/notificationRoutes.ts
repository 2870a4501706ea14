import type {InvitationList, NotificationList} from '../../src/api/generated';
import type {FakeApi} from './FakeApi';

export function addNotificationRoutes(api: FakeApi) {
  api.on<NotificationList>('GET /notifications', () => ({
    items: [],
    nextPage: null,
    unreadCount: 0,
  }));
  api.on<InvitationList>('GET /invitations', () => ({
    items: [],
    nextPage: null,
  }));
}
