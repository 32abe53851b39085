"""Store the text around a product's list, its gaps and its corrections, and extend its search."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0006"
down_revision = "0005"

LIST_COLUMNS = ("gaps", "unread_texts", "confirmed_names", "original_names")


def upgrade() -> None:
    op.add_column(
        "product_reports", sa.Column("other_text", sa.Text(), nullable=False, server_default="")
    )
    for name in LIST_COLUMNS:
        op.add_column(
            "product_reports",
            sa.Column(name, ARRAY(sa.Text()), nullable=False, server_default="{}"),
        )
    # search_text starts with the brand and name. Without their spaces, "l oreal" holds "loreal".
    op.execute(
        """
        UPDATE product_reports
        SET search_text = search_text || ' ' ||
            replace(left(search_text, length(concat(brand, ' ', product_name))), ' ', '')
        WHERE concat(brand, product_name) ~ '[''`\u00b4\u2018\u2019]'
        """
    )


def downgrade() -> None:
    for name in ("other_text", *LIST_COLUMNS):
        op.drop_column("product_reports", name)
