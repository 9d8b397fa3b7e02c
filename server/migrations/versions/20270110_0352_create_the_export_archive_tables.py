"""Create the export archive tables."""

import sqlalchemy as sa
from alembic import op

revision = "22a9b3fbef3a"
down_revision = "dfac4b12a046"


def upgrade() -> None:
    op.create_table(
        "export_archives",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_export_archives_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_export_archives")),
        sa.UniqueConstraint("user_id", name=op.f("uq_export_archives_user_id")),
    )
    op.create_table(
        "export_archive_chunks",
        sa.Column("archive_id", sa.Uuid(), nullable=False),
        sa.Column("byte_offset", sa.BigInteger(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["archive_id"], ["export_archives.id"], name=op.f("fk_export_archive_chunks_archive_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("archive_id", "byte_offset", name=op.f("pk_export_archive_chunks")),
    )


def downgrade() -> None:
    op.drop_table("export_archive_chunks")
    op.drop_table("export_archives")
