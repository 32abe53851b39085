"""Retain subscription usage."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "retained_usage",
        sa.Column("subscription_hash", sa.Text(), nullable=False),
        sa.Column("allowance_anchor", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_counts", JSONB(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subscription_hash", name=op.f("pk_retained_usage")),
    )
    op.create_index(op.f("ix_retained_usage_expires_at"), "retained_usage", ["expires_at"])


def downgrade() -> None:
    op.drop_table("retained_usage")
