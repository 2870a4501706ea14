-- Row triggers publish "<topic> <id>" on the channel live_events, so no write path can skip an update.
-- The id is a provider's for the topic slots, a session's for session, and a user's otherwise.
-- PostgreSQL delivers at commit, and identical payloads of one transaction only once.

CREATE FUNCTION publish_live_event(topic text, id uuid) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
    PERFORM pg_notify('live_events', topic || ' ' || id);
END
$$;

-- Publishes to the members of provider_ids and of the clinics that they are linked to.
CREATE FUNCTION publish_to_staff(topic text, VARIADIC provider_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event(topic, user_id)
    FROM providers
    JOIN memberships ON memberships.provider_id IN (providers.id, providers.clinic_id) AND active
    WHERE providers.id = ANY (provider_ids);
END
$$;

CREATE FUNCTION publish_appointment_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('appointments', NEW.patient_user_id);
    PERFORM publish_to_staff('appointments', NEW.provider_id, NEW.clinic_id);
    IF TG_TABLE_NAME = 'bookings' THEN
        PERFORM publish_live_event('slots', NEW.provider_id);
    END IF;
    RETURN NULL;
END
$$;

-- Lists already treat an ended booking as past, so the hourly job that completes it publishes nothing.
CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE ON bookings
    FOR EACH ROW WHEN (NEW.status <> 'completed') EXECUTE FUNCTION publish_appointment_change();
CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE ON appointment_requests
    FOR EACH ROW EXECUTE FUNCTION publish_appointment_change();

CREATE FUNCTION publish_calendar_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    provider_id uuid := coalesce(NEW.provider_id, OLD.provider_id);
BEGIN
    PERFORM publish_live_event('slots', provider_id);
    PERFORM publish_to_staff('appointments', provider_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE OR DELETE ON weekly_hours
    FOR EACH ROW EXECUTE FUNCTION publish_calendar_change();
CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE OR DELETE ON blocked_dates
    FOR EACH ROW EXECUTE FUNCTION publish_calendar_change();
-- A new service changes no slot of a picker that is already open.
CREATE TRIGGER publish_live_event AFTER UPDATE OF duration_min OR DELETE ON services
    FOR EACH ROW EXECUTE FUNCTION publish_calendar_change();

CREATE FUNCTION publish_provider_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('slots', NEW.id);
    PERFORM publish_to_staff('account', NEW.id, OLD.clinic_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER UPDATE ON providers
    FOR EACH ROW EXECUTE FUNCTION publish_provider_change();
CREATE TRIGGER publish_live_event_of_new_professional AFTER INSERT ON providers
    FOR EACH ROW WHEN (NEW.clinic_id IS NOT NULL) EXECUTE FUNCTION publish_provider_change();

CREATE FUNCTION publish_membership_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('account', NEW.user_id);
    PERFORM publish_to_staff('account', coalesce(NEW.provider_id, OLD.provider_id));
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE OR DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION publish_membership_change();

CREATE FUNCTION publish_invitation_change() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
    invitation invitations := coalesce(NEW, OLD);
BEGIN
    PERFORM publish_to_staff('account', invitation.clinic_id, invitation.provider_id);
    PERFORM publish_live_event('account', id) FROM users WHERE email = invitation.email;
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER INSERT OR DELETE ON invitations
    FOR EACH ROW EXECUTE FUNCTION publish_invitation_change();

CREATE FUNCTION publish_user_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('account', NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER UPDATE OF display_name, language, reminders_enabled ON users
    FOR EACH ROW EXECUTE FUNCTION publish_user_change();

CREATE FUNCTION publish_notification_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('notifications', user_id) FROM memberships WHERE id = NEW.membership_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER INSERT OR UPDATE ON notifications
    FOR EACH ROW EXECUTE FUNCTION publish_notification_change();

CREATE FUNCTION publish_session_end() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('session', OLD.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER publish_live_event AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION publish_session_end();
