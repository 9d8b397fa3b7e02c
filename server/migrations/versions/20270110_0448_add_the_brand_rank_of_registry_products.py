"""Add the brand rank of registry products."""

import sqlalchemy as sa
from alembic import op

revision = "7be2c41d90a6"
down_revision = "16144d678329"


def upgrade() -> None:
    # Existing products have the same rank until the next import, which the missing ETag forces.
    op.add_column("registry_products", sa.Column("brand_rank", sa.Integer(), nullable=False, server_default="0"))
    op.alter_column("registry_products", "brand_rank", server_default=None)
    op.execute("UPDATE registry_imports SET etag = NULL")


def downgrade() -> None:
    op.drop_column("registry_products", "brand_rank")
