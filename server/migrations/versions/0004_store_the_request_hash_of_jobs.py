"""Store the request hash of jobs."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

JOB_TABLES = ("scans", "product_reports", "plans", "ai_guidance")


def upgrade() -> None:
    for table_name in JOB_TABLES:
        op.add_column(table_name, sa.Column("request_hash", sa.Text(), nullable=True))


def downgrade() -> None:
    for table_name in JOB_TABLES:
        op.drop_column(table_name, "request_hash")
