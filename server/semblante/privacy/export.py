"""The data export. docs/privacy.md documents its format."""

from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import inspect, select
from sqlalchemy.orm import InstrumentedAttribute

from semblante.accounts.models import AuthSession, User
from semblante.accounts.revisions import Tombstone, lock_user
from semblante.accounts.schemas import UserSchema
from semblante.applications.models import Application
from semblante.clinics.clinic_schemas import ClinicVisitSchema
from semblante.clinics.models import AppointmentCode, ClinicLink, Guideline, Visit
from semblante.clinics.visits import list_visits
from semblante.database import get_current_time
from semblante.extensions import db
from semblante.photos.models import Photo
from semblante.routine.models import HomeProduct, ReminderSetting, RoutineCheck
from semblante.schemas import convert_to_camel_case

EXPORT_FORMAT = "semblante-export"
EXPORT_VERSION = 1
CLINIC_VISIT_PAGE_SIZE = 1000

# Each section has the user's rows of one model, in the order of this column.
PATIENT_SECTIONS: dict[str, InstrumentedAttribute[Any]] = {
    "applications": Application.date,
    "photos": Photo.created_at,
    "homeProducts": HomeProduct.start_date,
    "routineChecks": RoutineCheck.day,
    "reminderSettings": ReminderSetting.time,
    "appointmentCodes": AppointmentCode.created_at,
    "visits": Visit.created_at,
    "guidelines": Guideline.sent_at,
    "clinicLinks": ClinicLink.created_at,
    "deletedRecords": Tombstone.deleted_at,
}
# Every other column is exported, so a new one cannot be forgotten. A visit's `reference` is private to its clinic.
OMITTED_ATTRIBUTES = ("user_id", "revision", "reference", "used_generation")


def build_export(user: User) -> dict[str, Any]:
    # The lock keeps the sections consistent with each other until the commit releases it.
    lock_user(user.id)
    data_export = {
        "format": EXPORT_FORMAT,
        "version": EXPORT_VERSION,
        "exportedAt": get_current_time(),
        "account": UserSchema().dump(user),
        "sessions": read_section(AuthSession.refreshed_at, user.id),
    }
    if user.clinic is None:
        data_export |= {name: read_section(order, user.id) for name, order in PATIENT_SECTIONS.items()}
    else:
        data_export["visits"] = read_clinic_visits(user.clinic.id)
    db.session.commit()
    return data_export


def read_section(order_column: InstrumentedAttribute[Any], user_id: UUID) -> list[dict[str, Any]]:
    """Return the user's rows of the model that `order_column` belongs to, with camelCase keys."""
    model = order_column.class_
    names = [attribute.key for attribute in inspect(model).column_attrs if attribute.key not in OMITTED_ATTRIBUTES]
    keys = [convert_to_camel_case(name) for name in names]
    statement = select(*(getattr(model, name) for name in names)).filter_by(user_id=user_id).order_by(order_column)
    return [dict(zip(keys, row, strict=True)) for row in db.session.execute(statement)]


def read_clinic_visits(clinic_id: UUID) -> list[dict[str, Any]]:
    """Use the query and the schema of `GET /clinic/visits`, so that the export reveals nothing beyond that route."""
    visits: list[dict[str, Any]] = []
    cursor = None
    while True:
        page = list_visits(clinic_id, CLINIC_VISIT_PAGE_SIZE, cursor, status=None, batch="", is_open=False)
        visits += ClinicVisitSchema(many=True).dump(page["visits"])
        cursor = page["next_cursor"]
        if cursor is None:
            return visits


def encode_export(data_export: dict[str, Any]) -> bytes:
    content = orjson.dumps(data_export, option=orjson.OPT_UTC_Z | orjson.OPT_INDENT_2 | orjson.OPT_APPEND_NEWLINE)
    # The import takes an unescaped U+FFFD for a decoding error.
    return content.replace("\ufffd".encode(), rb"\ufffd")
