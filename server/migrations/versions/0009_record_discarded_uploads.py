"""Record discarded uploads, and index the whole order of the scan list."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "discarded_uploads",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_discarded_uploads_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "idempotency_key", name=op.f("pk_discarded_uploads")),
    )
    op.create_index(
        op.f("ix_scans_user_id_captured_at_created_at_id"),
        "scans",
        ["user_id", "captured_at", "created_at", "id"],
    )
    op.drop_index(op.f("ix_scans_user_id_captured_at"), "scans")


def downgrade() -> None:
    op.create_index(op.f("ix_scans_user_id_captured_at"), "scans", ["user_id", "captured_at"])
    op.drop_index(op.f("ix_scans_user_id_captured_at_created_at_id"), "scans")
    op.drop_table("discarded_uploads")
