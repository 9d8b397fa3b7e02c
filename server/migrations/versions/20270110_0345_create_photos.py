"""Create photos."""

import sqlalchemy as sa
from alembic import op

revision = "5f6e05ab952f"
down_revision = "302e1dce619a"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_photos_application_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_photos_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_application_id"), "photos", ["application_id"], unique=False)
    op.create_index(op.f("ix_photos_user_id_revision"), "photos", ["user_id", "revision"], unique=False)
    op.create_table(
        "photo_files",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_photo_files_photo_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_photo_files")),
    )


def downgrade() -> None:
    op.drop_table("photo_files")
    op.drop_index(op.f("ix_photos_user_id_revision"), table_name="photos")
    op.drop_index(op.f("ix_photos_application_id"), table_name="photos")
    op.drop_table("photos")
