"""Index failed attachments, which are now pruned."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.drop_index("ix_attachment_uploading_created_at")
    op.create_index(
        "ix_attachment_unready_created_at",
        "attachment",
        ["created_at"],
        postgresql_where=sa.text("state <> 'ready'"),
    )


def downgrade() -> None:
    op.drop_index("ix_attachment_unready_created_at")
    op.create_index(
        "ix_attachment_uploading_created_at",
        "attachment",
        ["created_at"],
        postgresql_where=sa.text("state = 'uploading'"),
    )
