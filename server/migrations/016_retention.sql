-- Set while the status is 'rejected'. Rooms that are rejected already get the whole retention period from now.
alter table rooms add column rejected_at timestamptz;
update rooms set rejected_at = now() where status = 'rejected';

-- The texts that a moderator has restored or whose reports were dismissed. A row names no user, so it can outlive the log.
create table approved_texts (
  target_type text not null,
  target_id uuid not null,
  text_hash text not null,
  primary key (target_id, target_type, text_hash)
);

insert into approved_texts (target_type, target_id, text_hash)
select distinct target_type, target_id, text_hash from moderation_log
where action in ('restore', 'dismiss') and text_hash is not null;
