"""Create the registry tables."""

import sqlalchemy as sa
from alembic import op

revision = "dfac4b12a046"
down_revision = "5980cf8f5252"


def upgrade() -> None:
    # pg_trgm is a trusted extension: the owner of the database can create it without being a superuser.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "registry_gtins",
        sa.Column("gtin", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("gtin", "product_id", name=op.f("pk_registry_gtins")),
    )
    op.create_index(op.f("ix_registry_gtins_product_id"), "registry_gtins", ["product_id"], unique=False)
    op.create_table(
        "registry_imports",
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("etag", sa.Text(), nullable=True),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("source", name=op.f("pk_registry_imports")),
    )
    op.create_table(
        "registry_products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("registration_number", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("holder", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("application_type", sa.Text(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registry_products")),
    )
    op.create_index(
        op.f("ix_registry_products_application_type"),
        "registry_products",
        ["application_type"],
        unique=False,
        postgresql_where=sa.text("application_type IS NOT NULL"),
        sqlite_where=sa.text("application_type IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registry_products_registration_number"), "registry_products", ["registration_number"], unique=False
    )
    op.create_index(
        op.f("ix_registry_products_search_text"),
        "registry_products",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_registry_products_search_text"),
        table_name="registry_products",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_registry_products_registration_number"), table_name="registry_products")
    op.drop_index(
        op.f("ix_registry_products_application_type"),
        table_name="registry_products",
        postgresql_where=sa.text("application_type IS NOT NULL"),
        sqlite_where=sa.text("application_type IS NOT NULL"),
    )
    op.drop_table("registry_products")
    op.drop_table("registry_imports")
    op.drop_index(op.f("ix_registry_gtins_product_id"), table_name="registry_gtins")
    op.drop_table("registry_gtins")
