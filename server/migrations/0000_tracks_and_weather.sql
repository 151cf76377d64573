CREATE TABLE "track_sets" (
	"system" text PRIMARY KEY NOT NULL,
	"tracks" json NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tile_forecasts" (
	"valid_at" timestamp with time zone PRIMARY KEY NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"precipitation_rate" "bytea" NOT NULL,
	"cloud_cover" "bytea" NOT NULL,
	"wind_east" "bytea" NOT NULL,
	"wind_north" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wind_frames" (
	"valid_at" timestamp with time zone PRIMARY KEY NOT NULL,
	"issued_at" timestamp with time zone NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"components" "bytea" NOT NULL
);
