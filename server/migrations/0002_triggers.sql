-- Notifications and the push job are written by triggers, so that no writer can
-- omit them and they commit with the row. Payloads hold ids only; their types
-- are declared in src/db/notifications.ts.
CREATE FUNCTION publish_gate_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('gate_event', json_build_object('eventId', NEW.id, 'communityId', NEW.community_id)::text);
  PERFORM graphile_worker.add_job('push_gate_event', json_build_object('eventId', NEW.id), max_attempts => 8);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER gate_events_publish AFTER INSERT ON gate_events
FOR EACH ROW EXECUTE FUNCTION publish_gate_event();
--> statement-breakpoint
-- Sends the changed row's id on the channel given as the trigger's argument.
CREATE FUNCTION publish_row_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(TG_ARGV[0], json_build_object('id', OLD.id)::text);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER memberships_publish AFTER UPDATE OF status, role OR DELETE ON memberships
FOR EACH ROW EXECUTE FUNCTION publish_row_id('membership_changed');
--> statement-breakpoint
CREATE TRIGGER sessions_publish AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION publish_row_id('session_ended');
--> statement-breakpoint
CREATE TRIGGER controllers_publish AFTER UPDATE OF gate_id, pairing_code, connection_id ON controllers
FOR EACH ROW EXECUTE FUNCTION publish_row_id('controller_changed');
--> statement-breakpoint
CREATE TRIGGER open_commands_publish AFTER UPDATE OF state ON open_commands
FOR EACH ROW EXECUTE FUNCTION publish_row_id('command_settled');

--> statement-breakpoint
-- An index cannot span two tables, so memberships.sort_name copies users.name.
CREATE FUNCTION set_membership_sort_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.sort_name := lower(coalesce((SELECT name FROM users WHERE id = NEW.user_id), NEW.invited_name, NEW.email));
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER memberships_set_sort_name BEFORE INSERT OR UPDATE ON memberships
FOR EACH ROW EXECUTE FUNCTION set_membership_sort_name();
--> statement-breakpoint
CREATE FUNCTION refresh_membership_sort_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET sort_name = DEFAULT WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER users_refresh_sort_names AFTER UPDATE OF name ON users
FOR EACH ROW EXECUTE FUNCTION refresh_membership_sort_names();
