CREATE TABLE `access_log` (
	`id` bigint unsigned AUTO_INCREMENT NOT NULL,
	`beneficiary_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`staff_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`resource` enum('request','profile','photo','questionnaire_results') NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `access_log_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `application_history` (
	`id` int unsigned AUTO_INCREMENT NOT NULL,
	`application_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`status` enum('applied','interview','accepted','rejected','withdrawn') NOT NULL,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `application_history_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `applications` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`opportunity_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`status` enum('applied','interview','accepted','rejected','withdrawn') NOT NULL,
	`note` varchar(500),
	`interview_at` datetime(3),
	`interview_location` varchar(200),
	`created_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `applications_id` PRIMARY KEY(`id`),
	CONSTRAINT `applications_user_opportunity` UNIQUE(`user_id`,`opportunity_id`)
);
--> statement-breakpoint
CREATE TABLE `favourites` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`opportunity_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `favourites_user_id_opportunity_id_pk` PRIMARY KEY(`user_id`,`opportunity_id`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`identifier` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code_hash` char(64) NOT NULL,
	`failed_attempt_count` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_identifier` PRIMARY KEY(`identifier`)
);
--> statement-breakpoint
CREATE TABLE `opportunities` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`type` enum('job','internship','training','entrepreneurship') NOT NULL,
	`title_fr` varchar(120) NOT NULL,
	`title_en` varchar(120) NOT NULL,
	`description_fr` text NOT NULL,
	`description_en` text NOT NULL,
	`requirements_fr` text NOT NULL,
	`requirements_en` text NOT NULL,
	`how_to_apply_fr` text NOT NULL,
	`how_to_apply_en` text NOT NULL,
	`organiser` varchar(120) NOT NULL,
	`sectors` json NOT NULL,
	`skills` json NOT NULL,
	`min_education` enum('none','primary','secondary','vocational','bachelor','master_plus'),
	`region` enum('adamawa','centre','east','far_north','littoral','north','north_west','south','south_west','west'),
	`town` varchar(80) NOT NULL,
	`address` varchar(200) NOT NULL,
	`lat` double,
	`lng` double,
	`deadline` date,
	`contact_phone` varchar(20),
	`contact_email` varchar(254),
	`contact_url` varchar(500),
	`status` enum('draft','open','closed') NOT NULL,
	`version` int NOT NULL DEFAULT 1,
	`created_by` char(36) character set ascii collate ascii_bin,
	`created_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `opportunities_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `opportunity_set_version` (
	`id` tinyint NOT NULL,
	`version` int NOT NULL,
	CONSTRAINT `opportunity_set_version_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`owner_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin,
	`storage_key` char(36) character set ascii collate ascii_bin NOT NULL,
	`width` smallint NOT NULL,
	`height` smallint NOT NULL,
	`byte_count` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `photos_id` PRIMARY KEY(`id`),
	CONSTRAINT `photos_storage_key` UNIQUE(`storage_key`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`full_name` varchar(80) NOT NULL,
	`category` enum('returnee','idp','diaspora','expatriate') NOT NULL,
	`gender` enum('female','male','other'),
	`birth_year` smallint NOT NULL,
	`guardian_consent_at` datetime(3),
	`region` enum('adamawa','centre','east','far_north','littoral','north','north_west','south','south_west','west') NOT NULL,
	`town` varchar(80),
	`education_level` enum('none','primary','secondary','vocational','bachelor','master_plus'),
	`experience_years` smallint,
	`sectors` json NOT NULL,
	`skills` json NOT NULL,
	`preferred_types` json NOT NULL,
	`preferred_regions` json NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `profiles_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `questionnaire_results` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('wellbeing','stability','soft_skills') NOT NULL,
	`answers` json NOT NULL,
	`score` tinyint NOT NULL,
	`band` enum('low','medium','high') NOT NULL,
	`taken_at` datetime(3) NOT NULL,
	CONSTRAINT `questionnaire_results_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `request_events` (
	`sequence` int unsigned AUTO_INCREMENT NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`from_state` enum('submitted','assigned','in_progress','resolved','closed','cancelled'),
	`to_state` enum('submitted','assigned','in_progress','resolved','closed','cancelled') NOT NULL,
	`actor_id` char(36) character set ascii collate ascii_bin,
	`at` datetime(3) NOT NULL,
	CONSTRAINT `request_events_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `request_events_id` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `request_messages` (
	`sequence` bigint unsigned AUTO_INCREMENT NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`request_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`author_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`body` text NOT NULL,
	`internal` boolean NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `request_messages_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `request_messages_id` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `support_requests` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin,
	`theme` enum('wellbeing','stability','soft_skills') NOT NULL,
	`description` text NOT NULL,
	`contact_channel` enum('in_app','phone','sms') NOT NULL,
	`contact_phone` varchar(20),
	`notify_on_reply` boolean NOT NULL DEFAULT false,
	`state` enum('submitted','assigned','in_progress','resolved','closed','cancelled') NOT NULL,
	`advisor_id` char(36) character set ascii collate ascii_bin,
	`created_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `support_requests_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`auth_id` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`role` enum('beneficiary','advisor','coordinator') NOT NULL,
	`language` enum('fr','en') NOT NULL,
	`consent_at` datetime(3),
	`consent_version` varchar(20),
	`personalisation_enabled` boolean NOT NULL DEFAULT true,
	`is_active` boolean NOT NULL DEFAULT true,
	`staff_name` varchar(80),
	`staff_themes` json NOT NULL,
	`last_notified_at` datetime(3),
	`deletion_requested_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_auth_id` UNIQUE(`auth_id`)
);
--> statement-breakpoint
ALTER TABLE `access_log` ADD CONSTRAINT `access_log_beneficiary_id_users_id_fk` FOREIGN KEY (`beneficiary_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `access_log` ADD CONSTRAINT `access_log_staff_id_users_id_fk` FOREIGN KEY (`staff_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `application_history` ADD CONSTRAINT `application_history_application_id_applications_id_fk` FOREIGN KEY (`application_id`) REFERENCES `applications`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `applications` ADD CONSTRAINT `applications_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `applications` ADD CONSTRAINT `applications_opportunity_id_opportunities_id_fk` FOREIGN KEY (`opportunity_id`) REFERENCES `opportunities`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `favourites` ADD CONSTRAINT `favourites_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `favourites` ADD CONSTRAINT `favourites_opportunity_id_opportunities_id_fk` FOREIGN KEY (`opportunity_id`) REFERENCES `opportunities`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `opportunities` ADD CONSTRAINT `opportunities_created_by_users_id_fk` FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_owner_id_users_id_fk` FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_request_id_support_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `support_requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profiles` ADD CONSTRAINT `profiles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `questionnaire_results` ADD CONSTRAINT `questionnaire_results_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_request_id_support_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `support_requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_events` ADD CONSTRAINT `request_events_actor_id_users_id_fk` FOREIGN KEY (`actor_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_messages` ADD CONSTRAINT `request_messages_request_id_support_requests_id_fk` FOREIGN KEY (`request_id`) REFERENCES `support_requests`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `request_messages` ADD CONSTRAINT `request_messages_author_id_users_id_fk` FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_requests` ADD CONSTRAINT `support_requests_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_requests` ADD CONSTRAINT `support_requests_advisor_id_users_id_fk` FOREIGN KEY (`advisor_id`) REFERENCES `users`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `access_log_beneficiary` ON `access_log` (`beneficiary_id`,`id`);--> statement-breakpoint
CREATE INDEX `application_history_application` ON `application_history` (`application_id`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `opportunities_status_deadline` ON `opportunities` (`status`,`deadline`);--> statement-breakpoint
CREATE INDEX `opportunities_status_created_at` ON `opportunities` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `opportunities_created_at` ON `opportunities` (`created_at`);--> statement-breakpoint
CREATE INDEX `questionnaire_results_user_kind` ON `questionnaire_results` (`user_id`,`kind`,`taken_at`);--> statement-breakpoint
CREATE INDEX `request_messages_request_sequence` ON `request_messages` (`request_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `support_requests_user_state` ON `support_requests` (`user_id`,`state`);--> statement-breakpoint
CREATE INDEX `support_requests_advisor_state` ON `support_requests` (`advisor_id`,`state`);--> statement-breakpoint
CREATE INDEX `users_role` ON `users` (`role`);--> statement-breakpoint
CREATE INDEX `users_deletion_requested_at` ON `users` (`deletion_requested_at`);