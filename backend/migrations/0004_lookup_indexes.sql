DROP INDEX `opportunities_status_created_at` ON `opportunities`;--> statement-breakpoint
CREATE INDEX `access_log_request_staff` ON `access_log` (`request_id`,`staff_id`,`at`);--> statement-breakpoint
CREATE INDEX `opportunities_status_newest` ON `opportunities` (`status`,`created_at`,`id`,`deadline`,`version`);