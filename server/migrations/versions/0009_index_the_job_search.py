"""Index the job search with pg_trgm."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

# A generated column needs an IMMUTABLE function, which unaccent is not. The RETURN form binds
# unaccent and its dictionary at creation, so it also works under pg_restore's empty search_path.
# The inner translate turns U+00D7 into x and U+00B0 into o, and deletes apostrophes and invisible
# characters. The outer one joins the parts of a word such as "Wi-Fi" or "S.r.l.".
CREATE_FUNCTION = r"""
    CREATE OR REPLACE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN translate(lower(unaccent('unaccent', normalize(
        translate(
            value, U&'\00D7\00B0\0027\0060\00B4\02BC\2018\2019\00AD\200B\200E\200F\FEFF', 'xo'
        ),
        NFKC
    ))), '.-/', '')
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(CREATE_FUNCTION)
    search_text = sa.Computed("normalize_search_text(title || ' ' || description)", persisted=True)
    op.add_column("job", sa.Column("search_text", sa.String(), search_text))
    op.create_index(
        "ix_job_search",
        "job",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    # Without statistics of search_text, every word is planned as a rare one.
    op.execute("ANALYZE job")


def downgrade() -> None:
    op.drop_column("job", "search_text")
