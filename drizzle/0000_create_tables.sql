CREATE TABLE `business_profile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`address` text NOT NULL,
	`tax_id` text NOT NULL,
	`payment_instructions` text NOT NULL,
	`currency` text NOT NULL,
	`default_tax_rate` real NOT NULL,
	`default_terms` text NOT NULL,
	`default_due_days` integer NOT NULL,
	`invoice_prefix` text NOT NULL,
	`estimate_prefix` text NOT NULL,
	`next_invoice_seq` integer NOT NULL,
	`next_estimate_seq` integer NOT NULL,
	`logo_uri` text,
	`logo_remote_key` text,
	`accent_color` text NOT NULL,
	`updated_at` text NOT NULL,
	`rev` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` integer NOT NULL,
	`purge_at` text,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`address` text NOT NULL,
	`notes` text NOT NULL,
	`archived` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_by_name` ON `clients` (`deleted`,`archived`,`search_text`,`id`);--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` integer NOT NULL,
	`purge_at` text,
	`type` text NOT NULL,
	`status` text NOT NULL,
	`number` text NOT NULL,
	`number_key` text NOT NULL,
	`search_text` text NOT NULL,
	`client_id` text,
	`currency` text NOT NULL,
	`issue_date` text NOT NULL,
	`due_date` text,
	`discount_type` text NOT NULL,
	`discount_value` real NOT NULL,
	`tax_rate` real NOT NULL,
	`subtotal` integer NOT NULL,
	`discount_total` integer NOT NULL,
	`tax_total` integer NOT NULL,
	`total` integer NOT NULL,
	`amount_paid_minor` integer NOT NULL,
	`converted_from_id` text,
	`converted_to_id` text,
	`counted_against_quota` integer NOT NULL,
	`client_snapshot` text,
	`business_snapshot` text NOT NULL,
	`terms` text NOT NULL,
	`notes` text NOT NULL,
	`source_text` text
);
--> statement-breakpoint
CREATE INDEX `documents_by_issue_date` ON `documents` (`deleted`,`type`,`issue_date`,`created_at`,`id`,`search_text`);--> statement-breakpoint
CREATE INDEX `documents_by_status` ON `documents` (`deleted`,`type`,`status`,`currency`,`issue_date`,`created_at`,`id`,`due_date`,`total`,`amount_paid_minor`);--> statement-breakpoint
CREATE INDEX `documents_by_client` ON `documents` (`client_id`,`deleted`,`currency`,`type`,`status`,`due_date`,`total`,`amount_paid_minor`);--> statement-breakpoint
CREATE INDEX `documents_by_number` ON `documents` (`number_key`,`type`,`deleted`);--> statement-breakpoint
CREATE INDEX `documents_by_creation` ON `documents` (`deleted`,`currency`,`created_at`);--> statement-breakpoint
CREATE TABLE `line_items` (
	`document_id` text NOT NULL,
	`position` integer NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`description` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL,
	`rate_minor` integer NOT NULL,
	`amount_minor` integer NOT NULL,
	`taxable` integer NOT NULL,
	`needs_review` integer NOT NULL,
	`review_reason` text,
	`source_text` text,
	PRIMARY KEY(`document_id`, `position`),
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`is_pro` integer NOT NULL,
	`product_id` text,
	`expires_at` text,
	`last_checked_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`rev` integer NOT NULL,
	`purge_at` text,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`lines` text NOT NULL,
	`terms` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `quota_counters` (
	`month_key` text PRIMARY KEY NOT NULL,
	`used` integer NOT NULL,
	`bonus` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`is_dirty` integer NOT NULL,
	`rejection` text,
	`mutation` text,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `outbox_by_rejection` ON `outbox` (`rejection`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`install_id` text PRIMARY KEY NOT NULL,
	`user_uid` text,
	`sync_enabled` integer DEFAULT true NOT NULL,
	`pro_expires_at` text,
	`pull_cursor` text,
	`last_pulled_at` text,
	`last_contact_at` text,
	`last_error` text,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`next_retry_at` text,
	`rejected_logo_uri` text
);
--> statement-breakpoint
CREATE TABLE `unsaved_drafts` (
	`document_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`updated_at` text NOT NULL
);
