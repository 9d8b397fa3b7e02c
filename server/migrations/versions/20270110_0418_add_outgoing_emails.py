"""Add outgoing emails."""

import sqlalchemy as sa
from alembic import op

revision = "16144d678329"
down_revision = "22a9b3fbef3a"


def upgrade() -> None:
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )


def downgrade() -> None:
    op.drop_table("outgoing_emails")
