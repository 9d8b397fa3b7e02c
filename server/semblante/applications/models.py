"""The application model."""

import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, Numeric, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from semblante.accounts.models import Clinic
from semblante.accounts.revisions import SyncedRecord
from semblante.database import get_current_time


class Application(SyncedRecord):
    __tablename__ = "applications"
    __table_args__ = (Index(None, "user_id", "revision"),)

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
    version: Mapped[int] = mapped_column(default=1)
    clinic_id: Mapped[UUID | None] = mapped_column(ForeignKey("clinics.id"))
    visit_id: Mapped[UUID | None]
    # Set when the patient removes a clinic's item from the history. The clinic still sees the item.
    removed_at: Mapped[datetime.datetime | None]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

    clinic_name: Mapped[str | None] = column_property(
        select(Clinic.name).where(Clinic.id == clinic_id).correlate_except(Clinic).scalar_subquery()
    )
