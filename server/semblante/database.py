"""The declarative base and the column types that all models share."""

from datetime import UTC, datetime, timedelta
from typing import ClassVar

from sqlalchemy import ARRAY, JSON, DateTime, Dialect, MetaData, Text, TypeDecorator
from sqlalchemy.orm import DeclarativeBase

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_time_after(previous_time: datetime) -> datetime:
    """Return the current time, or 1 ms after `previous_time`, which a device's clock may have set ahead."""
    return max(get_current_time(), previous_time + timedelta(milliseconds=1))


class UtcDateTime(TypeDecorator[datetime]):
    """A timestamp that is written and read in UTC, whatever the time zone of the connection."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        return value.astimezone(UTC) if value.tzinfo else value.replace(tzinfo=UTC)


class Model(DeclarativeBase):
    metadata = MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION)
    type_annotation_map: ClassVar = {
        str: Text(),
        datetime: UtcDateTime(),
        list[str]: ARRAY(Text()).with_variant(JSON(), "sqlite"),
    }
