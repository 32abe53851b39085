"""Add the skin context and the stale-profile flag."""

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
    for table_name, column_name in FLAG_COLUMNS:
        op.add_column(
            table_name,
            sa.Column(column_name, sa.Boolean(), nullable=False, server_default=sa.false()),
        )


def downgrade() -> None:
    for table_name, column_name in FLAG_COLUMNS:
        op.drop_column(table_name, column_name)
