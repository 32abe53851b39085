"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account_tombstones",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_account_tombstones")),
    )
    op.create_index(
        op.f("ix_account_tombstones_expires_at"), "account_tombstones", ["expires_at"], unique=False
    )
    op.create_table(
        "app_store_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "pro", "max", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_store_notifications")),
    )
    op.create_index(
        op.f("ix_app_store_notifications_signed_at"),
        "app_store_notifications",
        ["signed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_app_store_notifications_store_subscription_id"),
        "app_store_notifications",
        ["store_subscription_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_app_store_notifications_transaction_id"),
        "app_store_notifications",
        ["transaction_id"],
        unique=False,
    )
    op.create_table(
        "email_challenges",
        sa.Column("link_code_hash", sa.Text(), nullable=False),
        sa.Column("short_code_hash", sa.Text(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("link_code_hash", name=op.f("pk_email_challenges")),
    )
    op.create_index(
        op.f("ix_email_challenges_email_hash"), "email_challenges", ["email_hash"], unique=False
    )
    op.create_index(
        op.f("ix_email_challenges_expires_at"), "email_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_uid", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("goals", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("budget_monthly", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "CAD",
                "AUD",
                "INR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("avoid_ingredients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("consent_ai_guidance", sa.Boolean(), nullable=False),
        sa.Column("consent_deep_research", sa.Boolean(), nullable=False),
        sa.Column("voice_prompts", sa.Boolean(), nullable=False),
        sa.Column("is_onboarded", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_profiles_auth_uid")),
        sa.UniqueConstraint("email", name=op.f("uq_profiles_email")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "plans",
        sa.Column(
            "kind",
            sa.Enum("pore", "full", name="plankind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "slots",
            sa.Enum("am", "pm", "both", name="planslots", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("budget", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "USD",
                "EUR",
                "GBP",
                "CAD",
                "AUD",
                "INR",
                "JPY",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("product_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("avoid", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "depth",
            sa.Enum("standard", "deep", name="plandepth", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("routine_json", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cost", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("completed_search_count", sa.Integer(), nullable=False),
        sa.Column("total_search_count", sa.Integer(), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "analysing",
                "ready",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_resumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_expires_at"), "plans", ["expires_at"], unique=False)
    op.create_index(op.f("ix_plans_idempotency_key"), "plans", ["idempotency_key"], unique=False)
    op.create_index(op.f("ix_plans_status"), "plans", ["status"], unique=False)
    op.create_index(
        op.f("ix_plans_user_id_created_at"), "plans", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "platform_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_platform_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_platform_identities")),
    )
    op.create_index(
        op.f("ix_platform_identities_user_id"), "platform_identities", ["user_id"], unique=False
    )
    op.create_table(
        "product_reports",
        sa.Column(
            "input",
            sa.Enum("photo", "name", "text", name="productinput", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=True),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("ingredient_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "ingredient_source",
            sa.Enum("label", "user", "web", name="ingredientsource", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("uncertain_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_partial", sa.Boolean(), nullable=False),
        sa.Column(
            "safety_status",
            sa.Enum(
                "found",
                "none_found",
                "could_not_check",
                name="safetystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("safety_notices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sources", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("candidates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("remaining_corrections", sa.Integer(), nullable=False),
        sa.Column("remaining_renames", sa.Integer(), nullable=False),
        sa.Column("reservation_id", sa.Uuid(), nullable=False),
        sa.Column("is_refresh", sa.Boolean(), nullable=False),
        sa.Column("refresh_key", sa.Uuid(), nullable=True),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "analysing",
                "ready",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_resumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_product_reports_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_reports")),
    )
    op.create_index(
        op.f("ix_product_reports_expires_at"), "product_reports", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_product_reports_idempotency_key"),
        "product_reports",
        ["idempotency_key"],
        unique=False,
    )
    op.create_index(op.f("ix_product_reports_status"), "product_reports", ["status"], unique=False)
    op.create_index(
        op.f("ix_product_reports_user_id_created_at"),
        "product_reports",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "quota_reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "resource",
            sa.Enum(
                "scan",
                "product_scan",
                "plan",
                "shelf_item",
                "deep_research",
                name="resource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum("free", "pro", "max", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("scan_day", sa.Date(), nullable=True),
        sa.Column("is_committed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["profiles.id"],
            name=op.f("fk_quota_reservations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quota_reservations")),
    )
    op.create_index(
        op.f("ix_quota_reservations_user_id_resource_created_at"),
        "quota_reservations",
        ["user_id", "resource", "created_at"],
        unique=False,
    )
    op.create_table(
        "scans",
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("scan_day", sa.Date(), nullable=False),
        sa.Column("photo_path", sa.Text(), nullable=True),
        sa.Column("is_mirrored", sa.Boolean(), nullable=False),
        sa.Column("quality_score", sa.Integer(), nullable=True),
        sa.Column("pixels_per_mm", sa.Double(), nullable=True),
        sa.Column("analyzer_version", sa.Text(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "analysing",
                "ready",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_resumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    op.create_index(op.f("ix_scans_idempotency_key"), "scans", ["idempotency_key"], unique=False)
    op.create_index(op.f("ix_scans_status"), "scans", ["status"], unique=False)
    op.create_index(
        op.f("ix_scans_user_id_captured_at"), "scans", ["user_id", "captured_at"], unique=False
    )
    op.create_index(
        op.f("ix_scans_user_id_scan_day_captured_at_created_at"),
        "scans",
        ["user_id", "scan_day", "captured_at", "created_at"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("store_subscription_id", sa.Text(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "pro", "max", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "period",
            sa.Enum("monthly", "annual", name="billingperiod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("allowance_anchor", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("renewal_product_id", sa.Text(), nullable=True),
        sa.Column("grace_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("renewal_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store",
            "store_subscription_id",
            name=op.f("uq_subscriptions_store_store_subscription_id"),
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "ai_guidance",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("tips", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "analysing",
                "ready",
                "failed",
                name="jobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_resumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_ai_guidance_scan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_ai_guidance_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_guidance")),
        sa.UniqueConstraint("scan_id", name=op.f("uq_ai_guidance_scan_id")),
    )
    op.create_index(
        op.f("ix_ai_guidance_idempotency_key"), "ai_guidance", ["idempotency_key"], unique=False
    )
    op.create_index(op.f("ix_ai_guidance_status"), "ai_guidance", ["status"], unique=False)
    op.create_index(op.f("ix_ai_guidance_user_id"), "ai_guidance", ["user_id"], unique=False)
    op.create_table(
        "pending_label_photos",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"],
            ["product_reports.id"],
            name=op.f("fk_pending_label_photos_report_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("pk_pending_label_photos")),
    )
    op.create_table(
        "zone_results",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "zone",
            sa.Enum(
                "forehead",
                "nose",
                "left_cheek",
                "right_cheek",
                "chin",
                name="zone",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "hidden_reason",
            sa.Enum(
                "hair",
                "beard",
                "glare",
                "covered",
                name="hiddenreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("pore_size", sa.Integer(), nullable=True),
        sa.Column("oil", sa.Integer(), nullable=True),
        sa.Column("redness", sa.Integer(), nullable=True),
        sa.Column("dark_spots", sa.Integer(), nullable=True),
        sa.Column("breakouts", sa.Integer(), nullable=True),
        sa.Column("blackheads", sa.Integer(), nullable=True),
        sa.Column("pores_per_cm2", sa.Double(), nullable=True),
        sa.Column(
            "pore_shape",
            sa.Enum(
                "round", "teardrop", "elongated", name="poreshape", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column(
            "no_shape_reason",
            sa.Enum(
                "too_few_pores",
                "low_resolution",
                "motion_blur",
                "side_light",
                "inconclusive",
                name="noshapereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("shape_confidence", sa.Double(), nullable=True),
        sa.Column("grid_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_zone_results_scan_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("scan_id", "zone", name=op.f("pk_zone_results")),
    )


def downgrade() -> None:
    op.drop_table("zone_results")
    op.drop_table("pending_label_photos")
    op.drop_index(op.f("ix_ai_guidance_user_id"), table_name="ai_guidance")
    op.drop_index(op.f("ix_ai_guidance_status"), table_name="ai_guidance")
    op.drop_index(op.f("ix_ai_guidance_idempotency_key"), table_name="ai_guidance")
    op.drop_table("ai_guidance")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_scans_user_id_scan_day_captured_at_created_at"), table_name="scans")
    op.drop_index(op.f("ix_scans_user_id_captured_at"), table_name="scans")
    op.drop_index(op.f("ix_scans_status"), table_name="scans")
    op.drop_index(op.f("ix_scans_idempotency_key"), table_name="scans")
    op.drop_table("scans")
    op.drop_index(
        op.f("ix_quota_reservations_user_id_resource_created_at"), table_name="quota_reservations"
    )
    op.drop_table("quota_reservations")
    op.drop_index(op.f("ix_product_reports_user_id_created_at"), table_name="product_reports")
    op.drop_index(op.f("ix_product_reports_status"), table_name="product_reports")
    op.drop_index(op.f("ix_product_reports_idempotency_key"), table_name="product_reports")
    op.drop_index(op.f("ix_product_reports_expires_at"), table_name="product_reports")
    op.drop_table("product_reports")
    op.drop_index(op.f("ix_platform_identities_user_id"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_index(op.f("ix_plans_user_id_created_at"), table_name="plans")
    op.drop_index(op.f("ix_plans_status"), table_name="plans")
    op.drop_index(op.f("ix_plans_idempotency_key"), table_name="plans")
    op.drop_index(op.f("ix_plans_expires_at"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_email_challenges_expires_at"), table_name="email_challenges")
    op.drop_index(op.f("ix_email_challenges_email_hash"), table_name="email_challenges")
    op.drop_table("email_challenges")
    op.drop_index(
        op.f("ix_app_store_notifications_transaction_id"), table_name="app_store_notifications"
    )
    op.drop_index(
        op.f("ix_app_store_notifications_store_subscription_id"),
        table_name="app_store_notifications",
    )
    op.drop_index(
        op.f("ix_app_store_notifications_signed_at"), table_name="app_store_notifications"
    )
    op.drop_table("app_store_notifications")
    op.drop_index(op.f("ix_account_tombstones_expires_at"), table_name="account_tombstones")
    op.drop_table("account_tombstones")
