CREATE TABLE `request_read_markers` (
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`last_read_sequence` bigint unsigned NOT NULL,
	CONSTRAINT `request_read_markers_request_id_user_id_pk` PRIMARY KEY(`request_id`,`user_id`)
);
--> statement-breakpoint
ALTER TABLE `support_requests` ADD `waiting_since` datetime(3);--> statement-breakpoint
ALTER TABLE `support_requests` ADD `resolved_at` datetime(3);--> statement-breakpoint
ALTER TABLE `support_requests` ADD `inbox_rank` bigint GENERATED ALWAYS AS (coalesce(timestampdiff(microsecond, '2200-01-01', waiting_since), timestampdiff(microsecond, updated_at, '2200-01-01'))) STORED;--> statement-breakpoint
ALTER TABLE `request_read_markers` ADD CONSTRAINT `request_read_markers_request_id_support_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `support_requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_read_markers` ADD CONSTRAINT `request_read_markers_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `support_requests_rank` ON `support_requests` (`inbox_rank`);--> statement-breakpoint
CREATE INDEX `support_requests_state_rank` ON `support_requests` (`state`,`inbox_rank`);--> statement-breakpoint
CREATE INDEX `support_requests_advisor_rank` ON `support_requests` (`advisor_id`,`inbox_rank`);