CREATE TABLE "audio_files" (
	"hash" text PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL,
	"unreferenced_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "catalog_version" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"version" text NOT NULL,
	CONSTRAINT "catalog_version_single_row" CHECK ("catalog_version"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "daily_features" (
	"date" date PRIMARY KEY NOT NULL,
	"sound_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sounds" (
	"id" text PRIMARY KEY NOT NULL,
	"title" json NOT NULL,
	"mood" text NOT NULL,
	"category" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"transcript" json NOT NULL,
	"waveform_peaks" json NOT NULL,
	"is_free" boolean NOT NULL,
	"language" text,
	"is_ai" boolean NOT NULL,
	"audio_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "daily_features" ADD CONSTRAINT "daily_features_sound_id_sounds_id_fk" FOREIGN KEY ("sound_id") REFERENCES "public"."sounds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sounds" ADD CONSTRAINT "sounds_audio_hash_audio_files_hash_fk" FOREIGN KEY ("audio_hash") REFERENCES "public"."audio_files"("hash") ON DELETE no action ON UPDATE no action;