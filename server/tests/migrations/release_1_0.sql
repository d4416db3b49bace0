-- Rows in every table of migration 0001, as release 1.0 wrote them. Never adapt them to a later
-- schema. An id is the MD5 of a name, which `get_id` computes in a test.

CREATE FUNCTION pg_temp.id(name text) RETURNS uuid LANGUAGE sql RETURN md5(name)::uuid;
CREATE FUNCTION pg_temp.june(day int) RETURNS timestamptz LANGUAGE sql
RETURN make_timestamptz(2025, 6, day, 12, 0, 0, 'UTC');

INSERT INTO user_account (id, email, display_name, language, notifications_enabled,
                          is_profile_complete, created_at)
SELECT pg_temp.id(name), name || '@example.com', display_name, language, true, true, pg_temp.june(1)
FROM (VALUES
    ('provider', 'Marco Ferri', 'it'),
    ('customer', 'Giulia Conti', 'en'),
    ('removed_customer', 'Paolo Verdi', 'en')
) AS item (name, display_name, language);

INSERT INTO session_token (id, user_id, expires_at)
SELECT id, id, '2100-01-01Z' FROM user_account;

INSERT INTO device (id, user_id, session_token_id, push_token, platform, updated_at)
VALUES (pg_temp.id('device'), pg_temp.id('customer'), pg_temp.id('customer'), 'installation',
        'ios', pg_temp.june(1));

INSERT INTO sign_in_code (email, code_hash, language, failed_attempt_count, expires_at)
VALUES ('invitee@example.com', 'hash', 'it', 2, '2100-01-01Z');

INSERT INTO rate_limit_hit (id, key_hash, expires_at)
VALUES (pg_temp.id('rate_limit_hit'), 'hash', '2100-01-01Z');

INSERT INTO file_tombstone (key_prefix) VALUES (pg_temp.id('deleted_attachment'));

INSERT INTO project (id, owner_id, name, customer_company, archived, created_at)
SELECT pg_temp.id(name), pg_temp.id('provider'), title, company, archived, pg_temp.june(1)
FROM (VALUES
    ('project', 'Caffè Centrale', 'Conti S.r.l.', false),
    ('archived_project', 'Old flat', NULL, true)
) AS item (name, title, company, archived);

INSERT INTO membership (id, project_id, email, user_id, status, notifications_enabled, invited_at,
                        invite_failed)
SELECT pg_temp.id(name || '_membership'), pg_temp.id('project'), name || '@example.com',
       pg_temp.id(user_name), status, true, pg_temp.june(1), invite_failed
FROM (VALUES
    ('customer', 'customer', 'active', false),
    ('removed_customer', 'removed_customer', 'removed', false),
    ('invitee', NULL, 'invited', false),
    ('failed_invitee', NULL, 'invited', true)
) AS item (name, user_name, status, invite_failed);

INSERT INTO billing_request (id, project_id, state, reason, created_at, reminded_at, answered_at,
                             answered_by_id, cancelled_at)
SELECT pg_temp.id(name), pg_temp.id('project'), state, reason, pg_temp.june(10),
       pg_temp.june(reminded_day), pg_temp.june(answered_day), pg_temp.id(answered_by),
       pg_temp.june(cancelled_day)
FROM (VALUES
    ('pending_request', 'pending', NULL, 13, NULL, NULL, NULL),
    ('accepted_request', 'accepted', NULL, NULL, 11, 'customer', NULL),
    ('modified_request', 'modified', 'The rest in July', NULL, 11, 'customer', NULL),
    -- The account that answered has been deleted.
    ('rejected_request', 'rejected', 'Next month', NULL, 11, NULL, NULL),
    ('cancelled_request', 'cancelled', NULL, NULL, NULL, NULL, 12),
    ('cancelled_approved_request', 'cancelled', NULL, NULL, 11, 'customer', 12),
    ('invoiced_request', 'invoiced', NULL, NULL, 11, 'customer', NULL)
) AS item (name, state, reason, reminded_day, answered_day, answered_by, cancelled_day);

INSERT INTO invoice (id, project_id, external_number, invoice_date, note, billing_request_id,
                     created_at)
SELECT pg_temp.id(name), pg_temp.id('project'), number, '2025-06-20', note, pg_temp.id(request),
       pg_temp.june(20)
FROM (VALUES
    ('request_invoice', '2025/041', 'Paid', 'invoiced_request'),
    ('direct_invoice', '2025/042', NULL, NULL)
) AS item (name, number, note, request);

INSERT INTO job (id, project_id, title, description, priority, amount, status, acceptance,
                 reject_reason, done_at, billing_request_id, invoice_id, version, created_at,
                 updated_at)
SELECT pg_temp.id(name), pg_temp.id('project'), name, 'Macchina del caffè', 'normal', amount,
       status, acceptance, CASE acceptance WHEN 'rejected' THEN 'Too dear' END,
       CASE status WHEN 'done' THEN pg_temp.june(5) END, pg_temp.id(request), pg_temp.id(invoice),
       3, pg_temp.june(2), pg_temp.june(5)
FROM (VALUES
    ('unanswered_job', NULL, 'todo', 'pending', NULL, NULL),
    ('accepted_job', 10, 'todo', 'accepted', NULL, NULL),
    ('rejected_job', 900, 'todo', 'rejected', NULL, NULL),
    ('eligible_job', 20, 'done', 'accepted', NULL, NULL),
    ('requested_job', 30, 'done', 'pending', 'pending_request', NULL),
    -- Accepted at 200, then raised.
    ('edited_job', 650, 'done', 'pending', 'pending_request', NULL),
    ('approved_unanswered_job', 40, 'done', 'pending', 'accepted_request', NULL),
    ('approved_rejected_job', 50, 'done', 'rejected', 'accepted_request', NULL),
    ('approved_accepted_job', 60, 'done', 'accepted', 'modified_request', NULL),
    ('unchecked_job', 70, 'done', 'pending', NULL, NULL),
    ('job_of_rejected_request', 80, 'done', 'pending', NULL, NULL),
    ('job_of_cancelled_request', 90, 'done', 'pending', NULL, NULL),
    ('job_of_cancelled_approval', 95, 'done', 'pending', NULL, NULL),
    ('invoiced_job', 100.5, 'done', 'pending', 'invoiced_request', 'request_invoice'),
    ('directly_invoiced_job', 110, 'done', 'pending', NULL, 'direct_invoice')
) AS item (name, amount, status, acceptance, request, invoice);

INSERT INTO billing_request_line (billing_request_id, job_id, title, amount, done_at, is_approved)
SELECT pg_temp.id(request), pg_temp.id(name), name, job.amount, pg_temp.june(5), is_approved
FROM (VALUES
    ('pending_request', 'requested_job', false),
    ('pending_request', 'edited_job', false),
    ('accepted_request', 'approved_unanswered_job', true),
    ('accepted_request', 'approved_rejected_job', true),
    ('modified_request', 'approved_accepted_job', true),
    ('modified_request', 'unchecked_job', false),
    ('rejected_request', 'job_of_rejected_request', false),
    ('rejected_request', 'deleted_job', false),
    ('cancelled_request', 'job_of_cancelled_request', false),
    ('cancelled_approved_request', 'job_of_cancelled_approval', true),
    ('invoiced_request', 'invoiced_job', true)
) AS item (request, name, is_approved)
LEFT JOIN job ON job.id = pg_temp.id(name);

-- The id of an event is named like 'edited_job_accepted'.
INSERT INTO job_event (id, job_id, actor_id, kind, at, reason, amount, invoice_number)
SELECT pg_temp.id(name || '_' || kind), pg_temp.id(name), pg_temp.id(actor), kind,
       pg_temp.june(day), reason, amount, invoice_number
FROM (
    VALUES
        ('edited_job', 'provider', 'created', 2, NULL, 200, NULL),
        ('edited_job', 'customer', 'accepted', 3, NULL, 200, NULL),
        ('edited_job', 'provider', 'edited', 4, NULL, 650, NULL)
    UNION ALL
    SELECT title, 'provider', 'created', 2, NULL, amount, NULL FROM job WHERE title <> 'edited_job'
    UNION ALL
    SELECT title, 'customer', acceptance, 3, reject_reason, amount, NULL
    FROM job WHERE acceptance <> 'pending'
    UNION ALL
    SELECT title, 'provider', 'done', 5, NULL, NULL, NULL FROM job WHERE status = 'done'
    UNION ALL
    SELECT title, 'provider', 'invoiced', 20, NULL, NULL, external_number
    FROM job JOIN invoice ON invoice.id = job.invoice_id
) AS item (name, actor, kind, day, reason, amount, invoice_number)
ORDER BY day;

INSERT INTO comment (id, job_id, author_id, body, created_at, deleted_at)
SELECT pg_temp.id(name), pg_temp.id('accepted_job'), pg_temp.id('customer'), body, pg_temp.june(6),
       pg_temp.june(deleted_day)
FROM (VALUES ('comment', 'Thanks', NULL), ('deleted_comment', '', 7))
    AS item (name, body, deleted_day);

INSERT INTO job_like (job_id, user_id, created_at)
VALUES (pg_temp.id('accepted_job'), pg_temp.id('customer'), pg_temp.june(6));

INSERT INTO attachment (id, job_id, uploader_id, object_key, mime, size_bytes, state, created_at)
SELECT pg_temp.id(name), pg_temp.id('accepted_job'), pg_temp.id('customer'),
       pg_temp.id(name) || key_suffix, 'image/jpeg', 1000, state, pg_temp.june(6)
FROM (VALUES
    ('ready_attachment', '.0123456789abcdef0123456789abcdef', 'ready'),
    ('uploading_attachment', NULL, 'uploading'),
    ('failed_attachment', NULL, 'failed')
) AS item (name, key_suffix, state);

-- One of each kind. The id is named like 'job_created_notification'.
INSERT INTO notification (id, recipient_id, kind, project_id, actor_id, job_id, job_event_id,
                          comment_id, attachment_id, billing_request_id, invoice_id, created_at,
                          is_email_pending)
SELECT pg_temp.id(kind || '_notification'),
       pg_temp.id(CASE actor WHEN 'customer' THEN 'provider' ELSE 'customer' END),
       kind, pg_temp.id('project'), pg_temp.id(actor), pg_temp.id(job),
       pg_temp.id(job || '_' || event_kind),
       CASE kind WHEN 'comment_added' THEN pg_temp.id('comment') END,
       CASE kind WHEN 'attachment_added' THEN pg_temp.id('ready_attachment') END,
       pg_temp.id(request),
       CASE kind WHEN 'invoice_linked' THEN pg_temp.id('request_invoice') END,
       pg_temp.june(21), kind = 'billing_requested'
FROM (VALUES
    ('job_created', 'provider', 'accepted_job', 'created', NULL),
    ('job_completed', 'provider', 'eligible_job', 'done', NULL),
    ('job_updated', 'provider', 'edited_job', 'edited', NULL),
    ('job_accepted', 'customer', 'accepted_job', 'accepted', NULL),
    ('job_rejected', 'customer', 'rejected_job', 'rejected', NULL),
    ('comment_added', 'customer', 'accepted_job', NULL, NULL),
    ('job_liked', 'customer', 'accepted_job', NULL, NULL),
    ('attachment_added', 'customer', 'accepted_job', NULL, NULL),
    ('billing_requested', 'provider', NULL, NULL, 'pending_request'),
    ('billing_reminder', NULL, NULL, NULL, 'pending_request'),
    ('billing_cancelled', 'provider', NULL, NULL, 'cancelled_request'),
    ('billing_accepted', 'customer', NULL, NULL, 'accepted_request'),
    ('billing_modified', 'customer', NULL, NULL, 'modified_request'),
    ('billing_rejected', 'customer', NULL, NULL, 'rejected_request'),
    ('invoice_linked', 'provider', NULL, NULL, NULL)
) AS item (kind, actor, job, event_kind, request);
