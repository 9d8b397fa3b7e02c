"""Create the clinic tables."""

import sqlalchemy as sa
from alembic import op

revision = "5980cf8f5252"
down_revision = "64b95059c096"


def upgrade() -> None:
    op.create_table(
        "appointment_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("used_by_clinic_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["used_by_clinic_id"], ["clinics.id"], name=op.f("fk_appointment_codes_used_by_clinic_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_appointment_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_appointment_codes")),
    )
    op.create_index(
        op.f("ix_appointment_codes_user_id"),
        "appointment_codes",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'active'"),
        sqlite_where=sa.text("state = 'active'"),
    )
    op.create_index(
        op.f("ix_appointment_codes_user_id_created_at"), "appointment_codes", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "clinic_links",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinics.id"], name=op.f("fk_clinic_links_clinic_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_clinic_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clinic_links")),
        sa.UniqueConstraint("user_id", "clinic_id", name=op.f("uq_clinic_links_user_id_clinic_id")),
    )
    op.create_index(op.f("ix_clinic_links_user_id_revision"), "clinic_links", ["user_id", "revision"], unique=False)
    op.create_table(
        "visits",
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("patient_name", sa.Text(), nullable=True),
        sa.Column("code_used", sa.Text(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinics.id"], name=op.f("fk_visits_clinic_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_visits_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_clinic_id_created_at_id"), "visits", ["clinic_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_visits_user_id_revision"), "visits", ["user_id", "revision"], unique=False)
    op.create_table(
        "guidelines",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("clinic_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["clinic_id"], ["clinics.id"], name=op.f("fk_guidelines_clinic_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_guidelines_user_id")),
        sa.ForeignKeyConstraint(["visit_id"], ["visits.id"], name=op.f("fk_guidelines_visit_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guidelines")),
    )
    op.create_index(op.f("ix_guidelines_clinic_id_sent_at"), "guidelines", ["clinic_id", "sent_at"], unique=False)
    op.create_index(op.f("ix_guidelines_user_id_revision"), "guidelines", ["user_id", "revision"], unique=False)
    op.create_index(op.f("ix_guidelines_visit_id"), "guidelines", ["visit_id"], unique=False)
    op.add_column("applications", sa.Column("correction", sa.JSON(none_as_null=True), nullable=True))
    op.add_column("applications", sa.Column("correction_status", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_applications_clinic_id_created_at"), "applications", ["clinic_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_applications_visit_id"), "applications", ["visit_id"], unique=False)
    op.create_foreign_key(op.f("fk_applications_visit_id"), "applications", "visits", ["visit_id"], ["id"])
    op.add_column("tombstones", sa.Column("successor_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("tombstones", "successor_id")
    op.drop_constraint(op.f("fk_applications_visit_id"), "applications", type_="foreignkey")
    op.drop_index(op.f("ix_applications_visit_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_clinic_id_created_at"), table_name="applications")
    op.drop_column("applications", "correction_status")
    op.drop_column("applications", "correction")
    op.drop_index(op.f("ix_guidelines_visit_id"), table_name="guidelines")
    op.drop_index(op.f("ix_guidelines_user_id_revision"), table_name="guidelines")
    op.drop_index(op.f("ix_guidelines_clinic_id_sent_at"), table_name="guidelines")
    op.drop_table("guidelines")
    op.drop_index(op.f("ix_visits_user_id_revision"), table_name="visits")
    op.drop_index(op.f("ix_visits_clinic_id_created_at_id"), table_name="visits")
    op.drop_table("visits")
    op.drop_index(op.f("ix_clinic_links_user_id_revision"), table_name="clinic_links")
    op.drop_table("clinic_links")
    op.drop_index(op.f("ix_appointment_codes_user_id_created_at"), table_name="appointment_codes")
    op.drop_index(
        op.f("ix_appointment_codes_user_id"),
        table_name="appointment_codes",
        postgresql_where=sa.text("state = 'active'"),
        sqlite_where=sa.text("state = 'active'"),
    )
    op.drop_table("appointment_codes")
