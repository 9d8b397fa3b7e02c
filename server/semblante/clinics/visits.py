"""A clinic's view of its own visits, with their items and guidelines."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, or_, select, tuple_
from sqlalchemy.orm import aliased

from semblante.applications.models import Application
from semblante.clinics.changes import commit_and_emit_events
from semblante.clinics.links import get_active_link_condition, lock_linked_patient
from semblante.clinics.models import VISIT_DURATION, Guideline, Visit
from semblante.database import get_current_time
from semblante.errors import NotFoundError
from semblante.extensions import db

# Spaces, the no-break space, and the hyphens and dashes that keyboards and documents produce.
BATCH_SEPARATORS = " \t\u00a0-\u2010\u2011\u2012\u2013\u2014\u2015"

Conditions = list[ColumnElement[bool]]


@dataclass(frozen=True)
class VisitDetails:
    visit: Visit
    is_link_active: bool
    items: list[Application]
    guidelines: list[Guideline]


def list_visits(
    clinic_id: UUID,
    limit: int,
    cursor: UUID | None,
    *,
    status: str | None,
    batch: str,
    is_open: bool,
    same_patient_visit_id: UUID | None = None,
) -> dict[str, Any]:
    """Return one page, newest first. `status` and `batch` select items, and the visits that have such an item."""
    item_conditions = build_item_conditions(status, batch)
    conditions: Conditions = []
    if item_conditions:
        conditions.append(
            Visit.id.in_(select(Application.visit_id).filter_by(clinic_id=clinic_id).where(*item_conditions))
        )
    if is_open:
        conditions += [Visit.created_at > get_current_time() - VISIT_DURATION, get_active_link_condition()]
    if same_patient_visit_id is not None:
        given_visit = aliased(Visit)
        patient_id = select(given_visit.user_id).filter_by(id=same_patient_visit_id, clinic_id=clinic_id)
        conditions.append(Visit.user_id == patient_id.scalar_subquery())
    if cursor is not None:
        last_visit = aliased(Visit)
        position = select(last_visit.created_at, last_visit.id).filter_by(id=cursor, clinic_id=clinic_id)
        conditions.append(tuple_(Visit.created_at, Visit.id) < position.scalar_subquery())

    visits = read_visits(clinic_id, conditions, item_conditions, limit + 1)
    return {"visits": visits[:limit], "next_cursor": visits[limit - 1].visit.id if len(visits) > limit else None}


def get_visit(clinic_id: UUID, visit_id: UUID) -> VisitDetails:
    visits = read_visits(clinic_id, [Visit.id == visit_id], [], limit=1)
    if not visits:
        raise NotFoundError("visit")
    return visits[0]


def set_reference(clinic_id: UUID, visit_id: UUID, reference: str | None) -> None:
    visit, patient_id = lock_linked_patient(clinic_id, visit_id)
    visit.reference = reference or None
    commit_and_emit_events(patient_id, clinic_id)


def read_visits(clinic_id: UUID, conditions: Conditions, item_conditions: Conditions, limit: int) -> list[VisitDetails]:
    """Read the visits, their items and their guidelines, with one query each."""
    statement = select(Visit, get_active_link_condition()).where(Visit.clinic_id == clinic_id, *conditions)
    rows = db.session.execute(statement.order_by(Visit.created_at.desc(), Visit.id.desc()).limit(limit)).all()
    visit_ids = [visit.id for visit, _ in rows]

    items = defaultdict(list)
    item_statement = select(Application).where(Application.visit_id.in_(visit_ids), *item_conditions)
    for item in db.session.scalars(item_statement.order_by(Application.created_at, Application.id)):
        items[item.visit_id].append(item)
    guidelines = defaultdict(list)
    guideline_statement = select(Guideline).where(Guideline.visit_id.in_(visit_ids))
    for guideline in db.session.scalars(guideline_statement.order_by(Guideline.sent_at)):
        guidelines[guideline.visit_id].append(guideline)
    return [
        VisitDetails(visit, is_link_active, items[visit.id], guidelines[visit.id]) for visit, is_link_active in rows
    ]


def build_item_conditions(status: str | None, batch: str) -> Conditions:
    conditions: Conditions = []
    if status == "pending":
        conditions.append(or_(Application.status == status, Application.correction_status == status))
    elif status is not None:
        conditions.append(Application.status == status)
    if batch:
        # A recall also concerns a batch that only the correction states.
        batch_columns = (Application.batch, Application.correction["batch"].as_string())
        conditions.append(or_(*(build_batch_condition(column, batch) for column in batch_columns)))
    return conditions


def build_batch_condition(column: SQLColumnExpression[str | None], batch: str) -> ColumnElement[bool]:
    """Return the condition that `column` contains `batch`, ignoring case and BATCH_SEPARATORS."""
    normalized_column: ColumnElement[str] = func.lower(column)
    for separator in BATCH_SEPARATORS:
        normalized_column = func.replace(normalized_column, separator, "")
        batch = batch.replace(separator, "")
    return normalized_column.contains(batch.lower(), autoescape=True)
