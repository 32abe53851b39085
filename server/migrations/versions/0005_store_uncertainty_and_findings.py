"""Store each scan's uncertainty, shape evidence, detail, flash and findings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"

SCAN_FLAGS = ("is_flash_used", "has_limited_detail")
SHAPE_COLUMNS = ("shape_elongation", "shape_taper", "shape_standard_error")


def upgrade() -> None:
    for name in SCAN_FLAGS:
        op.add_column(
            "scans", sa.Column(name, sa.Boolean(), server_default=sa.false(), nullable=False)
        )
    # Analyzer 1 limited detail by resolution alone.
    op.execute("UPDATE scans SET has_limited_detail = true WHERE pixels_per_mm < 6")

    op.add_column("zone_results", sa.Column("uncertainty", postgresql.JSONB()))
    for name in SHAPE_COLUMNS:
        op.add_column("zone_results", sa.Column(name, sa.Double()))

    op.create_table(
        "scan_findings",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("document", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"],
            ["scans.id"],
            name=op.f("fk_scan_findings_scan_id_scans"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("scan_id", name=op.f("pk_scan_findings")),
        prefixes=["UNLOGGED"],
    )


def downgrade() -> None:
    op.drop_table("scan_findings")
    for name in ("uncertainty", *SHAPE_COLUMNS):
        op.drop_column("zone_results", name)
    for name in SCAN_FLAGS:
        op.drop_column("scans", name)
