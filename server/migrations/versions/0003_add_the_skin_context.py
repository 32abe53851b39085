"""Add the skin context, and the columns for sign-in retries and for use on several devices."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

FLAG_COLUMNS = (
    ("profiles", "has_sensitive_skin"),
    ("profiles", "has_dry_skin"),
    ("user_sessions", "has_stale_profile"),
)


def upgrade() -> None:
    op.add_column("profiles", sa.Column("history_deleted_at", sa.DateTime(timezone=True)))
    op.add_column("email_challenges", sa.Column("idempotency_key_hash", sa.Text()))
    for table_name, column_name in FLAG_COLUMNS:
        op.add_column(
            table_name,
            sa.Column(column_name, sa.Boolean(), nullable=False, server_default=sa.false()),
        )


def downgrade() -> None:
    for table_name, column_name in FLAG_COLUMNS:
        op.drop_column(table_name, column_name)
    op.drop_column("email_challenges", "idempotency_key_hash")
    op.drop_column("profiles", "history_deleted_at")
