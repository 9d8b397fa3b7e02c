"""Create the routine tables."""

import sqlalchemy as sa
from alembic import op

revision = "64b95059c096"
down_revision = "5f6e05ab952f"


def upgrade() -> None:
    op.create_table(
        "home_products",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("gtin", sa.Text(), nullable=True),
        sa.Column("slots", sa.ARRAY(sa.Text()).with_variant(sa.JSON(), "sqlite"), nullable=False),
        sa.Column("weekdays", sa.JSON(), nullable=False),
        sa.Column("previous_schedules", sa.JSON(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("added_date", sa.Date(), nullable=False),
        sa.Column("archived_at", sa.Date(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_home_products_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_home_products")),
    )
    op.create_index(op.f("ix_home_products_user_id_revision"), "home_products", ["user_id", "revision"], unique=False)
    op.create_table(
        "reminder_settings",
        sa.Column("slot", sa.Text(), nullable=False),
        sa.Column("time", sa.Text(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reminder_settings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder_settings")),
    )
    op.create_index(
        op.f("ix_reminder_settings_user_id_revision"), "reminder_settings", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "routine_checks",
        sa.Column("home_product_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("slot", sa.Text(), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_product_id"],
            ["home_products.id"],
            name=op.f("fk_routine_checks_home_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_routine_checks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_routine_checks")),
    )
    op.create_index(op.f("ix_routine_checks_home_product_id"), "routine_checks", ["home_product_id"], unique=False)
    op.create_index(op.f("ix_routine_checks_user_id_revision"), "routine_checks", ["user_id", "revision"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_routine_checks_user_id_revision"), table_name="routine_checks")
    op.drop_index(op.f("ix_routine_checks_home_product_id"), table_name="routine_checks")
    op.drop_table("routine_checks")
    op.drop_index(op.f("ix_reminder_settings_user_id_revision"), table_name="reminder_settings")
    op.drop_table("reminder_settings")
    op.drop_index(op.f("ix_home_products_user_id_revision"), table_name="home_products")
    op.drop_table("home_products")
