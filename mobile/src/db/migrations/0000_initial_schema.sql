CREATE TABLE `additional_doses` (
	`meal_id` text NOT NULL,
	`dose_index` integer NOT NULL,
	`enzyme_id` text NOT NULL,
	`pills` integer NOT NULL,
	`enzyme_name_snapshot` text NOT NULL,
	`lipase_units_per_pill_snapshot` integer NOT NULL,
	`protease_units_per_pill_snapshot` integer,
	PRIMARY KEY(`meal_id`, `dose_index`),
	FOREIGN KEY (`meal_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`enzyme_id`) REFERENCES `enzymes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "dose_index_range" CHECK("additional_doses"."dose_index" between 1 and 2 and "additional_doses"."dose_index" = round("additional_doses"."dose_index")),
	CONSTRAINT "pills_range" CHECK("additional_doses"."pills" between 0 and 30 and "additional_doses"."pills" = round("additional_doses"."pills")),
	CONSTRAINT "enzyme_name_snapshot_length" CHECK(length("additional_doses"."enzyme_name_snapshot") between 1 and 80),
	CONSTRAINT "lipase_units_per_pill_snapshot_range" CHECK("additional_doses"."lipase_units_per_pill_snapshot" between 1000 and 100000 and "additional_doses"."lipase_units_per_pill_snapshot" = round("additional_doses"."lipase_units_per_pill_snapshot")),
	CONSTRAINT "protease_units_per_pill_snapshot_range" CHECK("additional_doses"."protease_units_per_pill_snapshot" between 1 and 1000000 and "additional_doses"."protease_units_per_pill_snapshot" = round("additional_doses"."protease_units_per_pill_snapshot"))
);
--> statement-breakpoint
CREATE INDEX `additional_doses_enzyme_id` ON `additional_doses` (`enzyme_id`);--> statement-breakpoint
CREATE TABLE `enzymes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`lipase_units_per_pill` integer NOT NULL,
	`protease_units_per_pill` integer,
	`is_custom` integer NOT NULL,
	`archived` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "name_length" CHECK(length("enzymes"."name") between 1 and 80),
	CONSTRAINT "lipase_units_per_pill_range" CHECK("enzymes"."lipase_units_per_pill" between 1000 and 100000 and "enzymes"."lipase_units_per_pill" = round("enzymes"."lipase_units_per_pill")),
	CONSTRAINT "protease_units_per_pill_range" CHECK("enzymes"."protease_units_per_pill" between 1 and 1000000 and "enzymes"."protease_units_per_pill" = round("enzymes"."protease_units_per_pill"))
);
--> statement-breakpoint
CREATE TABLE `meals` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`eaten_at` integer NOT NULL,
	`fat_tenths` integer NOT NULL,
	`protein_tenths` integer NOT NULL,
	`carbs_tenths` integer,
	`enzyme_id` text NOT NULL,
	`pills` integer NOT NULL,
	`enzyme_name_snapshot` text NOT NULL,
	`lipase_units_per_pill_snapshot` integer NOT NULL,
	`protease_units_per_pill_snapshot` integer,
	`outcome` text NOT NULL,
	`notes` text,
	`estimate_source` text NOT NULL,
	`repeated_from_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`name_key` text NOT NULL,
	`notes_key` text,
	FOREIGN KEY (`enzyme_id`) REFERENCES `enzymes`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`repeated_from_id`) REFERENCES `meals`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "name_length" CHECK(length("meals"."name") between 1 and 80),
	CONSTRAINT "notes_length" CHECK(length("meals"."notes") between 1 and 2000),
	CONSTRAINT "fat_tenths_range" CHECK("meals"."fat_tenths" between 0 and 5000 and "meals"."fat_tenths" = round("meals"."fat_tenths")),
	CONSTRAINT "protein_tenths_range" CHECK("meals"."protein_tenths" between 0 and 5000 and "meals"."protein_tenths" = round("meals"."protein_tenths")),
	CONSTRAINT "carbs_tenths_range" CHECK("meals"."carbs_tenths" between 0 and 5000 and "meals"."carbs_tenths" = round("meals"."carbs_tenths")),
	CONSTRAINT "outcome_enum" CHECK("meals"."outcome" in ('worked', 'unsure', 'didnt_work', 'unrated')),
	CONSTRAINT "estimate_source_enum" CHECK("meals"."estimate_source" in ('manual', 'ai_confirmed')),
	CONSTRAINT "pills_range" CHECK("meals"."pills" between 0 and 30 and "meals"."pills" = round("meals"."pills")),
	CONSTRAINT "enzyme_name_snapshot_length" CHECK(length("meals"."enzyme_name_snapshot") between 1 and 80),
	CONSTRAINT "lipase_units_per_pill_snapshot_range" CHECK("meals"."lipase_units_per_pill_snapshot" between 1000 and 100000 and "meals"."lipase_units_per_pill_snapshot" = round("meals"."lipase_units_per_pill_snapshot")),
	CONSTRAINT "protease_units_per_pill_snapshot_range" CHECK("meals"."protease_units_per_pill_snapshot" between 1 and 1000000 and "meals"."protease_units_per_pill_snapshot" = round("meals"."protease_units_per_pill_snapshot"))
);
--> statement-breakpoint
CREATE INDEX `meals_list_order` ON `meals` (`eaten_at`,`created_at`,`id`,`name_key`,`notes_key`);--> statement-breakpoint
CREATE INDEX `meals_fat` ON `meals` (`fat_tenths`,`eaten_at`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `meals_worked_fat` ON `meals` (`fat_tenths`,`eaten_at`,`created_at`,`id`) WHERE outcome = 'worked';--> statement-breakpoint
CREATE INDEX `meals_created_at` ON `meals` (`created_at`,`eaten_at`);--> statement-breakpoint
CREATE INDEX `meals_enzyme_id` ON `meals` (`enzyme_id`);--> statement-breakpoint
CREATE INDEX `meals_repeated_from_id` ON `meals` (`repeated_from_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`active_enzyme_id` text,
	`onboarded` integer NOT NULL,
	`last_backup_at` integer,
	`backup_notice_dismissed_at` integer,
	FOREIGN KEY (`active_enzyme_id`) REFERENCES `enzymes`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "id_range" CHECK("settings"."id" between 1 and 1 and "settings"."id" = round("settings"."id"))
);
--> statement-breakpoint
CREATE TABLE `topics` (
	`list_index` integer PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`summary` text NOT NULL,
	`fetched_at` integer NOT NULL
);
