"""The models of the home routine."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from semblante.accounts.revisions import SyncedRecord


class HomeProduct(SyncedRecord):
    __tablename__ = "home_products"
    __table_args__ = (Index(None, "user_id", "revision"),)

    name: Mapped[str]
    brand: Mapped[str | None]
    category: Mapped[str]
    gtin: Mapped[str | None]
    slots: Mapped[list[str]]
    weekdays: Mapped[list[int]] = mapped_column(JSON)
    previous_schedules: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    start_date: Mapped[date]
    # The device's date when the product was added. The device writes it, so that an import preserves the streak.
    added_date: Mapped[date]
    archived_at: Mapped[date | None]


class RoutineCheck(SyncedRecord):
    __tablename__ = "routine_checks"
    __table_args__ = (Index(None, "user_id", "revision"),)

    home_product_id: Mapped[UUID] = mapped_column(ForeignKey("home_products.id", ondelete="CASCADE"), index=True)
    day: Mapped[date]
    slot: Mapped[str]
    # NULL after an uncheck.
    done_at: Mapped[datetime | None]


class ReminderSetting(SyncedRecord):
    __tablename__ = "reminder_settings"
    __table_args__ = (Index(None, "user_id", "revision"),)

    slot: Mapped[str]
    time: Mapped[str]
    enabled: Mapped[bool]
