-- The search index of each instance follows these notifications, so no write path can skip it.
-- A payload is '<change>:<provider id>', where change is 'listing' or 'calendar', or else 'all'.
-- PostgreSQL delivers identical payloads of one transaction once.

CREATE FUNCTION notify_search_of_provider() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF 'published' IN (OLD.status, NEW.status) THEN
        PERFORM pg_notify('search_changes', 'listing:' || coalesce(NEW.id, OLD.id));
    END IF;
    RETURN NULL;
END
$$;

-- For a table with a provider_id column. The argument names the change.
CREATE FUNCTION notify_search_of_detail() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        PERFORM pg_notify('search_changes', TG_ARGV[0] || ':' || OLD.provider_id);
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM pg_notify('search_changes', TG_ARGV[0] || ':' || NEW.provider_id);
    END IF;
    RETURN NULL;
END
$$;

CREATE FUNCTION notify_search_of_truncation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('search_changes', 'all');
    RETURN NULL;
END
$$;

CREATE TRIGGER search_row AFTER INSERT OR UPDATE OR DELETE ON providers
    FOR EACH ROW EXECUTE FUNCTION notify_search_of_provider();
CREATE TRIGGER search_row AFTER INSERT OR UPDATE OR DELETE ON services
    FOR EACH ROW EXECUTE FUNCTION notify_search_of_detail('listing');
CREATE TRIGGER search_row AFTER INSERT OR UPDATE OR DELETE ON weekly_hours
    FOR EACH ROW EXECUTE FUNCTION notify_search_of_detail('calendar');
CREATE TRIGGER search_row AFTER INSERT OR UPDATE OR DELETE ON blocked_dates
    FOR EACH ROW EXECUTE FUNCTION notify_search_of_detail('calendar');
CREATE TRIGGER search_row AFTER INSERT OR DELETE ON bookings
    FOR EACH ROW EXECUTE FUNCTION notify_search_of_detail('calendar');
-- Only an ended booking is completed, and that frees no slot.
CREATE TRIGGER search_update AFTER UPDATE OF provider_id, starts_at, ends_at, status ON bookings
    FOR EACH ROW WHEN (NEW.status <> 'completed') EXECUTE FUNCTION notify_search_of_detail('calendar');

-- Truncating providers also truncates these tables, which refer to it.
CREATE TRIGGER search_truncate AFTER TRUNCATE ON services EXECUTE FUNCTION notify_search_of_truncation();
CREATE TRIGGER search_truncate AFTER TRUNCATE ON weekly_hours EXECUTE FUNCTION notify_search_of_truncation();
CREATE TRIGGER search_truncate AFTER TRUNCATE ON blocked_dates EXECUTE FUNCTION notify_search_of_truncation();
CREATE TRIGGER search_truncate AFTER TRUNCATE ON bookings EXECUTE FUNCTION notify_search_of_truncation();
