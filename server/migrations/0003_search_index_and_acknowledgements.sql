CREATE TABLE "former_members" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "open_commands" ADD COLUMN "acknowledgement_id" uuid;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "guest_passes_guest_name_index" ON "guest_passes" USING gin ("guest_name" gin_trgm_ops);