"""Record answers: who can approve, the text of job events, and a job's last answer."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

# A job that a request still holds after its answer is one that the customer approved.
ACCEPT_APPROVED_JOBS = """
    UPDATE job SET acceptance = 'accepted', version = version + 1
    FROM billing_request
    WHERE billing_request.id = job.billing_request_id
        AND billing_request.state IN ('accepted', 'modified', 'invoiced')
        AND job.acceptance = 'pending'
"""

FILL_LAST_ANSWERS = """
    UPDATE job SET
        last_answer = CASE WHEN acceptance <> 'pending' THEN acceptance ELSE (
            SELECT kind FROM job_event
            WHERE job_id = job.id AND kind IN ('accepted', 'rejected')
            ORDER BY sequence_number DESC LIMIT 1
        ) END,
        accepted_amount = CASE WHEN acceptance = 'accepted' THEN amount ELSE (
            SELECT amount FROM job_event
            WHERE job_id = job.id AND kind = 'accepted'
            ORDER BY sequence_number DESC LIMIT 1
        ) END
"""


def upgrade() -> None:
    op.add_column(
        "membership", sa.Column("can_approve", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column("membership", sa.Column("invite_failure", sa.String(32)))
    op.add_column("job", sa.Column("last_answer", sa.String(32)))
    op.add_column("job", sa.Column("accepted_amount", sa.Numeric(10, 2)))
    op.add_column("job_event", sa.Column("title", sa.String()))
    op.add_column("job_event", sa.Column("description", sa.String()))
    op.add_column("job_event", sa.Column("priority", sa.String(32)))
    op.add_column("job_event", sa.Column("done_at", sa.DateTime(timezone=True)))
    op.add_column("job_event", sa.Column("answer_channel", sa.String(32)))
    op.add_column(
        "job_event",
        sa.Column(
            "billing_request_id", sa.Uuid(), sa.ForeignKey("billing_request.id", ondelete="CASCADE")
        ),
    )
    op.create_index(
        "ix_job_event_billing_request_id",
        "job_event",
        ["billing_request_id"],
        postgresql_where=sa.text("billing_request_id IS NOT NULL"),
    )
    op.execute(ACCEPT_APPROVED_JOBS)
    op.execute(FILL_LAST_ANSWERS)


def downgrade() -> None:
    for name in (
        "billing_request_id",
        "answer_channel",
        "done_at",
        "priority",
        "description",
        "title",
    ):
        op.drop_column("job_event", name)
    op.drop_column("job", "accepted_amount")
    op.drop_column("job", "last_answer")
    op.drop_column("membership", "invite_failure")
    op.drop_column("membership", "can_approve")
