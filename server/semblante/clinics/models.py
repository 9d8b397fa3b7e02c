"""Appointment codes, visits, guidelines and clinic links."""

import datetime
import math
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from semblante.accounts.models import Clinic
from semblante.accounts.revisions import SyncedRecord
from semblante.applications.models import map_clinic_column
from semblante.database import Model, get_current_time

CODE_STATES = ("active", "used", "expired", "cancelled")
VISIT_DURATION = datetime.timedelta(hours=24)
IS_ACTIVE_CODE = text("state = 'active'")


class AppointmentCode(Model):
    __tablename__ = "appointment_codes"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "user_id", unique=True, postgresql_where=IS_ACTIVE_CODE, sqlite_where=IS_ACTIVE_CODE),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    state: Mapped[str] = mapped_column(default="active")
    used_by_clinic_id: Mapped[UUID | None] = mapped_column(ForeignKey("clinics.id"))
    created_at: Mapped[datetime.datetime]
    expires_at: Mapped[datetime.datetime]

    used_by_clinic: Mapped[Clinic | None] = relationship()

    @property
    def expires_in_seconds(self) -> int:
        return max(0, math.ceil((self.expires_at - get_current_time()).total_seconds()))


class Visit(SyncedRecord):
    """Anonymization sets `user_id`, `patient_name`, `code_used` and `reference` to NULL."""

    __tablename__ = "visits"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "clinic_id", "created_at", "id"))

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinics.id"))
    # The patient's first name and last initial at the time of the visit.
    patient_name: Mapped[str | None]
    code_used: Mapped[str | None]
    # The clinic's own identifier, such as a chart number. It does not reach the patient's devices.
    reference: Mapped[str | None]
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    clinic_name: Mapped[str] = map_clinic_column(Clinic.name, clinic_id)
    clinic_registry_number: Mapped[str] = map_clinic_column(Clinic.registry_number, clinic_id)

    @property
    def open_until(self) -> datetime.datetime:
        return self.created_at + VISIT_DURATION

    @property
    def is_open(self) -> bool:
        return get_current_time() < self.open_until


class Guideline(SyncedRecord):
    __tablename__ = "guidelines"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "clinic_id", "sent_at"))

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id", ondelete="CASCADE"), index=True)
    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinics.id"))
    body: Mapped[str]
    sent_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime.datetime | None]

    clinic_name: Mapped[str] = map_clinic_column(Clinic.name, clinic_id)
    clinic_registry_number: Mapped[str] = map_clinic_column(Clinic.registry_number, clinic_id)


class ClinicLink(SyncedRecord):
    """Exists from the first time that a clinic redeems a code of the patient."""

    __tablename__ = "clinic_links"
    __table_args__ = (Index(None, "user_id", "revision"), UniqueConstraint("user_id", "clinic_id"))

    clinic_id: Mapped[UUID] = mapped_column(ForeignKey("clinics.id"))
    revoked_at: Mapped[datetime.datetime | None]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    clinic_name: Mapped[str] = map_clinic_column(Clinic.name, clinic_id)
    clinic_registry_number: Mapped[str] = map_clinic_column(Clinic.registry_number, clinic_id)
