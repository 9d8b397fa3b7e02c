"""The application model."""

import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, Numeric, select
from sqlalchemy.orm import InstrumentedAttribute, Mapped, column_property, mapped_column

from semblante.accounts.models import Clinic
from semblante.accounts.revisions import SyncedRecord
from semblante.database import get_current_time


def map_clinic_column(column: InstrumentedAttribute[str], clinic_id: Mapped[Any]) -> Mapped[Any]:
    """Return a read-only attribute that holds `column` of the clinic with the id `clinic_id`."""
    return column_property(select(column).where(Clinic.id == clinic_id).correlate_except(Clinic).scalar_subquery())


class Application(SyncedRecord):
    __tablename__ = "applications"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "clinic_id", "created_at"))

    # With the precision "month" or "year", `date` is the first day of that period.
    date: Mapped[datetime.date]
    date_precision: Mapped[str] = mapped_column(default="day")
    type: Mapped[str]
    product_id: Mapped[UUID | None]
    product_name: Mapped[str]
    is_product_unknown: Mapped[bool] = mapped_column(default=False)
    brand: Mapped[str] = mapped_column(default="")
    registration_number: Mapped[str | None]
    gtin: Mapped[str | None]
    batch: Mapped[str | None]
    expiry_date: Mapped[datetime.date | None]
    amount: Mapped[float | None] = mapped_column(Numeric(8, 3, asdecimal=False))
    unit: Mapped[str | None]
    unit_label: Mapped[str | None]
    region_ids: Mapped[list[str]]
    region_amounts: Mapped[dict[str, float] | None] = mapped_column(JSON(none_as_null=True))
    professional: Mapped[str | None]
    notes: Mapped[str | None]
    patient_note: Mapped[str | None]

    source: Mapped[str] = mapped_column(default="self")
    status: Mapped[str] = mapped_column(default="confirmed")
    reject_reason: Mapped[str | None]
    # Increases with each change that the clinic makes or proposes.
    version: Mapped[int] = mapped_column(default=1)
    clinic_id: Mapped[UUID | None] = mapped_column(ForeignKey("clinics.id"))
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"), index=True)
    # The content that the clinic proposes for a reviewed item, as ApplicationContentSchema dumps it.
    correction: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    correction_status: Mapped[str | None]
    # Set when the patient removes a clinic's item from the history. The clinic still sees the item.
    removed_at: Mapped[datetime.datetime | None]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    clinic_name: Mapped[str | None] = map_clinic_column(Clinic.name, clinic_id)
    clinic_registry_number: Mapped[str | None] = map_clinic_column(Clinic.registry_number, clinic_id)
