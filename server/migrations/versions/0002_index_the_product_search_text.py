"""Index the product search text."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # A trusted extension: the database's owner can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_index(
        op.f("ix_product_reports_search_text"),
        "product_reports",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    """Keeps pg_trgm, which may have existed before `upgrade`."""
    op.drop_index(op.f("ix_product_reports_search_text"), table_name="product_reports")
