"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.create_table(
        "file_tombstone",
        sa.Column("key_prefix", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("key_prefix"),
    )
    op.create_table(
        "rate_limit_hit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_rate_limit_hit_key_hash_expires_at",
        "rate_limit_hit",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=False),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_profile_complete", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "project",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("customer_company", sa.String(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_project_owner_id"), "project", ["owner_id"], unique=False)
    op.create_table(
        "session_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_session_token_expires_at"), "session_token", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_session_token_user_id"), "session_token", ["user_id"], unique=False)
    op.create_table(
        "billing_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "accepted",
                "modified",
                "rejected",
                "cancelled",
                "invoiced",
                name="billingrequeststate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["answered_by_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_billing_request_answered_by_id"),
        "billing_request",
        ["answered_by_id"],
        unique=False,
    )
    op.create_index(
        "ix_billing_request_project_id_created_at",
        "billing_request",
        ["project_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_billing_request_project_id_state",
        "billing_request",
        ["project_id", "state"],
        unique=False,
    )
    op.create_index(
        "ix_billing_request_unreminded",
        "billing_request",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending' AND reminded_at IS NULL"),
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_token_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["session_token_id"], ["session_token.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("push_token"),
        sa.UniqueConstraint("session_token_id"),
    )
    op.create_index(op.f("ix_device_user_id"), "device", ["user_id"], unique=False)
    op.create_table(
        "membership",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invite_failed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name="ck_membership_active_has_user"
        ),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("project_id", "email", name="uq_membership_project_id_email"),
        sa.UniqueConstraint("user_id", "project_id", name="uq_membership_user_id_project_id"),
    )
    op.create_index(op.f("ix_membership_email"), "membership", ["email"], unique=False)
    op.create_table(
        "billing_request_line",
        sa.Column("billing_request_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_approved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["billing_request_id"], ["billing_request.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("billing_request_id", "job_id"),
    )
    op.create_table(
        "invoice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("external_number", sa.String(), nullable=False),
        sa.Column("invoice_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("billing_request_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["billing_request_id"], ["billing_request.id"], ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_invoice_billing_request_id"), "invoice", ["billing_request_id"], unique=False
    )
    op.create_index(
        "ix_invoice_project_id_date",
        "invoice",
        ["project_id", "invoice_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_invoice_number_per_project_and_year",
        "invoice",
        [
            "project_id",
            sa.literal_column("lower(external_number)"),
            sa.literal_column("EXTRACT(year FROM invoice_date)"),
        ],
        unique=True,
    )
    op.create_table(
        "job",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum("high", "normal", name="jobpriority", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column(
            "status",
            sa.Enum("todo", "done", name="jobstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "acceptance",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                name="jobacceptance",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("billing_request_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(status = 'done') = (done_at IS NOT NULL)", name="ck_job_done_at"),
        sa.CheckConstraint(
            "billing_request_id IS NULL OR status = 'done'", name="ck_job_requested_is_done"
        ),
        sa.CheckConstraint("invoice_id IS NULL OR status = 'done'", name="ck_job_invoiced_is_done"),
        sa.CheckConstraint("amount >= 0", name="ck_job_amount"),
        sa.ForeignKeyConstraint(
            ["billing_request_id"], ["billing_request.id"], ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoice.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_job_billing_request_id"), "job", ["billing_request_id"], unique=False)
    op.create_index(
        "ix_job_done",
        "job",
        ["project_id", "done_at", "id"],
        unique=False,
        postgresql_where=sa.text("done_at IS NOT NULL"),
    )
    op.create_index("ix_job_feed", "job", ["project_id", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_job_invoice_id"), "job", ["invoice_id"], unique=False)
    op.create_index(
        "ix_job_todo",
        "job",
        ["project_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("done_at IS NULL"),
    )
    op.create_index(
        "ix_job_uninvoiced",
        "job",
        ["project_id", "done_at", "id"],
        unique=False,
        postgresql_include=["status", "priority", "acceptance", "amount"],
        postgresql_where=sa.text("invoice_id IS NULL"),
    )
    op.create_table(
        "attachment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("object_key", sa.String(), nullable=True),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "uploading", "ready", "failed", name="attachmentstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "state <> 'ready' OR object_key IS NOT NULL", name="ck_attachment_ready_has_object_key"
        ),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["uploader_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_attachment_job_id_created_at", "attachment", ["job_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_attachment_uploader_id"), "attachment", ["uploader_id"], unique=False)
    op.create_index(
        "ix_attachment_uploading_created_at",
        "attachment",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'uploading'"),
    )
    op.create_table(
        "comment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "deleted_at IS NULL OR body = ''", name="ck_comment_deleted_has_no_body"
        ),
        sa.ForeignKeyConstraint(["author_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_comment_author_id"), "comment", ["author_id"], unique=False)
    op.create_index(
        "ix_comment_job_id_created_at_id",
        "comment",
        ["job_id", "created_at", "id"],
        unique=False,
        postgresql_include=["deleted_at"],
    )
    op.create_table(
        "job_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "edited",
                "done",
                "reopened",
                "accepted",
                "rejected",
                "invoiced",
                "invoice_unlinked",
                name="jobeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("invoice_number", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_job_event_actor_id"), "job_event", ["actor_id"], unique=False)
    op.create_index(
        "ix_job_event_history", "job_event", ["job_id", "sequence_number"], unique=False
    )
    op.create_table(
        "job_like",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("job_id", "user_id"),
    )
    op.create_index(op.f("ix_job_like_user_id"), "job_like", ["user_id"], unique=False)
    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "job_created",
                "job_completed",
                "job_updated",
                "job_accepted",
                "job_rejected",
                "comment_added",
                "job_liked",
                "attachment_added",
                "billing_requested",
                "billing_reminder",
                "billing_cancelled",
                "billing_accepted",
                "billing_modified",
                "billing_rejected",
                "invoice_linked",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("job_event_id", sa.Uuid(), nullable=True),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("billing_request_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.Column("email_claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["attachment_id"], ["attachment.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["billing_request_id"], ["billing_request.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["comment_id"], ["comment.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["invoice_id"], ["invoice.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["job_event_id"], ["job_event.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["job_id"], ["job.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["recipient_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_notification_activity",
        "notification",
        ["recipient_id", "project_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notification_actor_id",
        "notification",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_attachment_id",
        "notification",
        ["attachment_id"],
        unique=False,
        postgresql_where=sa.text("attachment_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_billing_request_id",
        "notification",
        ["billing_request_id"],
        unique=False,
        postgresql_where=sa.text("billing_request_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_comment_id",
        "notification",
        ["comment_id"],
        unique=False,
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_email_pending",
        "notification",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_email_pending"),
    )
    op.create_index(
        "ix_notification_invoice_id",
        "notification",
        ["invoice_id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_job_event_id",
        "notification",
        ["job_event_id"],
        unique=False,
        postgresql_where=sa.text("job_event_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notification_job_id",
        "notification",
        ["job_id"],
        unique=False,
        postgresql_where=sa.text("job_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notification_project_id"), "notification", ["project_id"], unique=False
    )
    op.create_index(
        "ix_notification_unread",
        "notification",
        ["recipient_id", "project_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        "uq_notification_job_liked",
        "notification",
        ["job_id", "actor_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'job_liked'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_notification_job_liked",
        table_name="notification",
        postgresql_where=sa.text("kind = 'job_liked'"),
    )
    op.drop_index(
        "ix_notification_unread",
        table_name="notification",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notification_project_id"), table_name="notification")
    op.drop_index(
        "ix_notification_job_id",
        table_name="notification",
        postgresql_where=sa.text("job_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_job_event_id",
        table_name="notification",
        postgresql_where=sa.text("job_event_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_invoice_id",
        table_name="notification",
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_email_pending",
        table_name="notification",
        postgresql_where=sa.text("is_email_pending"),
    )
    op.drop_index(
        "ix_notification_comment_id",
        table_name="notification",
        postgresql_where=sa.text("comment_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_billing_request_id",
        table_name="notification",
        postgresql_where=sa.text("billing_request_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_attachment_id",
        table_name="notification",
        postgresql_where=sa.text("attachment_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_notification_actor_id",
        table_name="notification",
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.drop_index("ix_notification_activity", table_name="notification")
    op.drop_table("notification")
    op.drop_index(op.f("ix_job_like_user_id"), table_name="job_like")
    op.drop_table("job_like")
    op.drop_index("ix_job_event_history", table_name="job_event")
    op.drop_index(op.f("ix_job_event_actor_id"), table_name="job_event")
    op.drop_table("job_event")
    op.drop_index(
        "ix_comment_job_id_created_at_id", table_name="comment", postgresql_include=["deleted_at"]
    )
    op.drop_index(op.f("ix_comment_author_id"), table_name="comment")
    op.drop_table("comment")
    op.drop_index(
        "ix_attachment_uploading_created_at",
        table_name="attachment",
        postgresql_where=sa.text("state = 'uploading'"),
    )
    op.drop_index(op.f("ix_attachment_uploader_id"), table_name="attachment")
    op.drop_index("ix_attachment_job_id_created_at", table_name="attachment")
    op.drop_table("attachment")
    op.drop_index(
        "ix_job_uninvoiced",
        table_name="job",
        postgresql_include=["status", "priority", "acceptance", "amount"],
        postgresql_where=sa.text("invoice_id IS NULL"),
    )
    op.drop_index("ix_job_todo", table_name="job", postgresql_where=sa.text("done_at IS NULL"))
    op.drop_index(op.f("ix_job_invoice_id"), table_name="job")
    op.drop_index("ix_job_feed", table_name="job")
    op.drop_index("ix_job_done", table_name="job", postgresql_where=sa.text("done_at IS NOT NULL"))
    op.drop_index(op.f("ix_job_billing_request_id"), table_name="job")
    op.drop_table("job")
    op.drop_index("uq_invoice_number_per_project_and_year", table_name="invoice")
    op.drop_index("ix_invoice_project_id_date", table_name="invoice")
    op.drop_index(op.f("ix_invoice_billing_request_id"), table_name="invoice")
    op.drop_table("invoice")
    op.drop_table("billing_request_line")
    op.drop_index(op.f("ix_membership_email"), table_name="membership")
    op.drop_table("membership")
    op.drop_index(op.f("ix_device_user_id"), table_name="device")
    op.drop_table("device")
    op.drop_index(
        "ix_billing_request_unreminded",
        table_name="billing_request",
        postgresql_where=sa.text("state = 'pending' AND reminded_at IS NULL"),
    )
    op.drop_index("ix_billing_request_project_id_state", table_name="billing_request")
    op.drop_index("ix_billing_request_project_id_created_at", table_name="billing_request")
    op.drop_index(op.f("ix_billing_request_answered_by_id"), table_name="billing_request")
    op.drop_table("billing_request")
    op.drop_index(op.f("ix_session_token_user_id"), table_name="session_token")
    op.drop_index(op.f("ix_session_token_expires_at"), table_name="session_token")
    op.drop_table("session_token")
    op.drop_index(op.f("ix_project_owner_id"), table_name="project")
    op.drop_table("project")
    op.drop_table("user_account")
    op.drop_table("sign_in_code")
    op.drop_index("ix_rate_limit_hit_key_hash_expires_at", table_name="rate_limit_hit")
    op.drop_table("rate_limit_hit")
    op.drop_table("file_tombstone")
