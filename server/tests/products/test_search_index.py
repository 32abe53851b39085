from uuid import uuid4

from sqlalchemy import text

from stipple.products.service import fetch_history_page

# psycopg prepares a statement after 5 runs, and PostgreSQL tries a generic plan after 5 more.
RUNS_UNTIL_GENERIC_PLAN = 11


def test_substring_search_can_use_the_trigram_index(session_factory):
    with session_factory() as session:
        session.execute(text("SET LOCAL enable_seqscan = off"))

        plan_lines = session.scalars(
            text("EXPLAIN SELECT * FROM product_reports WHERE search_text LIKE '%retinol%'")
        ).all()

    assert "ix_product_reports_search_text" in "".join(plan_lines)


def test_repeated_search_never_uses_a_generic_plan(session_factory):
    with session_factory() as session:
        for _ in range(RUNS_UNTIL_GENERIC_PLAN):
            fetch_history_page(session, uuid4(), "retinol", offset=0)

        generic_plan_count = session.scalar(
            text("SELECT sum(generic_plans) FROM pg_prepared_statements WHERE statement ~ 'LIKE'")
        )

    assert generic_plan_count == 0
