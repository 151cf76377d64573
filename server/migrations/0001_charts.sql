CREATE TABLE "faa_charts" (
	"cycle" text NOT NULL,
	"seq" integer NOT NULL,
	"icao" text NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"pdf_name" text NOT NULL,
	CONSTRAINT "faa_charts_cycle_seq_pk" PRIMARY KEY("cycle","seq")
);
--> statement-breakpoint
CREATE TABLE "faa_cycles" (
	"cycle" text PRIMARY KEY NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "faa_charts" ADD CONSTRAINT "faa_charts_cycle_faa_cycles_cycle_fk" FOREIGN KEY ("cycle") REFERENCES "public"."faa_cycles"("cycle") ON DELETE cascade ON UPDATE no action;