"""Add the snapshots of a request: its VAT rate, its lines' text and flags, and its answer."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0010"
down_revision = "0009"

FILL_ANSWER_CHANNELS = (
    "UPDATE billing_request SET answer_channel = 'app' WHERE answered_at IS NOT NULL"
)

FILL_ANSWER_SNAPSHOTS = """
    INSERT INTO answer_snapshot (billing_request_id, provider_name, project_name, customer_company,
                                 answered_by_name, answered_by_email)
    SELECT request.id, provider.display_name, project.name, project.customer_company,
           answerer.display_name, answerer.email
    FROM billing_request AS request
    JOIN project ON project.id = request.project_id
    JOIN user_account AS provider ON provider.id = project.owner_id
    LEFT JOIN user_account AS answerer ON answerer.id = request.answered_by_id
    WHERE request.answered_at IS NOT NULL
"""

# The description of a job that was edited after the request is not the one that was sent.
FILL_LINE_DESCRIPTIONS = """
    UPDATE billing_request_line AS line SET description = job.description
    FROM job, billing_request AS request
    WHERE job.id = line.job_id AND request.id = line.billing_request_id
        AND NOT EXISTS (
            SELECT FROM job_event
            WHERE job_id = job.id AND kind = 'edited' AND at > request.created_at
        )
"""

# Replays each job's history until its request closed. An edit reset every rejection. It reset an
# acceptance if it changed the amount or notified the customers.
FILL_CLOSED_LINE_ANSWERS = """
    WITH closed_request AS (
        SELECT id, coalesce(answered_at, cancelled_at) AS closed_at
        FROM billing_request WHERE state <> 'pending'
    ), last_answer AS (
        SELECT DISTINCT ON (line.billing_request_id, line.job_id)
            line.billing_request_id, line.job_id, closed_at, event.kind, event.amount,
            event.sequence_number
        FROM billing_request_line AS line
        JOIN closed_request ON closed_request.id = line.billing_request_id
        JOIN job_event AS event ON event.job_id = line.job_id
        WHERE event.kind IN ('accepted', 'rejected') AND event.at <= closed_at
        ORDER BY line.billing_request_id, line.job_id, event.sequence_number DESC
    )
    UPDATE billing_request_line AS line SET
        last_answer = answer.kind,
        accepted_amount = (
            SELECT amount FROM job_event
            WHERE job_id = line.job_id AND kind = 'accepted' AND at <= answer.closed_at
            ORDER BY sequence_number DESC LIMIT 1
        ),
        acceptance = CASE WHEN EXISTS (
            SELECT FROM job_event AS edit
            WHERE edit.job_id = line.job_id AND edit.kind = 'edited'
                AND edit.sequence_number > answer.sequence_number AND edit.at <= answer.closed_at
                AND (
                    answer.kind = 'rejected'
                    OR edit.amount IS DISTINCT FROM answer.amount
                    OR EXISTS (SELECT FROM notification WHERE job_event_id = edit.id)
                )
        ) THEN 'pending' ELSE answer.kind END
    FROM last_answer AS answer
    WHERE answer.billing_request_id = line.billing_request_id AND answer.job_id = line.job_id
"""


def upgrade() -> None:
    op.add_column("billing_request", sa.Column("vat_rate", sa.Numeric(5, 2)))
    op.add_column("billing_request", sa.Column("answer_channel", sa.String(32)))
    for column in (
        sa.Column("description", sa.String(), server_default="", nullable=False),
        sa.Column("price_items", JSONB(), server_default="[]", nullable=False),
        sa.Column("acceptance", sa.String(32), server_default="pending", nullable=False),
        sa.Column("last_answer", sa.String(32)),
        sa.Column("accepted_amount", sa.Numeric(10, 2)),
    ):
        op.add_column("billing_request_line", column)
    op.create_index("ix_billing_request_line_job_id", "billing_request_line", ["job_id"])
    op.create_table(
        "answer_snapshot",
        sa.Column(
            "billing_request_id",
            sa.Uuid(),
            sa.ForeignKey("billing_request.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("provider_name", sa.String(), nullable=False),
        sa.Column("project_name", sa.String(), nullable=False),
        sa.Column("customer_company", sa.String()),
        sa.Column("answered_by_name", sa.String()),
        sa.Column("answered_by_email", sa.String()),
    )
    op.execute(FILL_ANSWER_CHANNELS)
    op.execute(FILL_ANSWER_SNAPSHOTS)
    op.execute(FILL_LINE_DESCRIPTIONS)
    op.execute(FILL_CLOSED_LINE_ANSWERS)


def downgrade() -> None:
    op.drop_table("answer_snapshot")
    op.drop_index("ix_billing_request_line_job_id", table_name="billing_request_line")
    for name in ("accepted_amount", "last_answer", "acceptance", "price_items", "description"):
        op.drop_column("billing_request_line", name)
    op.drop_column("billing_request", "answer_channel")
    op.drop_column("billing_request", "vat_rate")
