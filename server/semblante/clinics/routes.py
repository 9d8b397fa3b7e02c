"""The routes through which patients and clinics exchange records."""

from typing import Any
from uuid import UUID

from semblante.accounts.authorization import get_current_user, require_role
from semblante.applications.models import Application
from semblante.applications.schemas import ApplicationFactsSchema, ApplicationSchema
from semblante.blueprint import Blueprint
from semblante.clinics import clinic_schemas, codes, guidelines, items, links, patient_schemas, review, visits
from semblante.clinics.models import AppointmentCode, ClinicLink, Guideline, Visit
from semblante.clinics.suggestions import list_suggestions
from semblante.clinics.visits import VisitDetails
from semblante.errors import NotFoundError

blueprint = Blueprint("clinics", __name__)


def get_current_clinic_id() -> UUID:
    clinic = get_current_user().clinic
    if clinic is None:
        raise NotFoundError("clinic")
    return clinic.id


@blueprint.post("/codes")
@require_role("patient")
@blueprint.response(201, patient_schemas.AppointmentCodeSchema)
def create_code() -> AppointmentCode:
    """Create an appointment code, and cancel the active one."""
    return codes.create_code(get_current_user().id)


@blueprint.get("/codes/current")
@require_role("patient")
@blueprint.response(200, patient_schemas.AppointmentCodeSchema)
def get_current_code() -> AppointmentCode:
    """Return the latest code in any state, with the clinic that redeemed it."""
    return codes.get_current_code(get_current_user().id)


@blueprint.delete("/codes/current")
@require_role("patient")
@blueprint.response(204)
def cancel_code() -> None:
    """Cancel the active code, if there is one."""
    codes.cancel_code(get_current_user().id)


@blueprint.patch("/applications/<uuid:application_id>")
@require_role("patient")
@blueprint.arguments(patient_schemas.ReviewRequestSchema)
@blueprint.response(200, ApplicationSchema)
def review_application(body: dict[str, Any], application_id: UUID) -> Application:
    """Confirm or reject an item, undo a rejection, answer a correction, or change the private note."""
    return review.review_application(get_current_user().id, application_id, body)


@blueprint.patch("/me/clinics/<uuid:clinic_id>")
@require_role("patient")
@blueprint.arguments(patient_schemas.ClinicLinkRequestSchema)
@blueprint.response(200, patient_schemas.ClinicLinkSchema)
def update_clinic_link(body: dict[str, bool], clinic_id: UUID) -> ClinicLink:
    """Revoke the link to a clinic, or allow the clinic again."""
    return links.set_link_revoked(get_current_user().id, clinic_id, is_revoked=body["revoked"])


@blueprint.post("/clinic/codes/redeem")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.RedemptionRequestSchema)
@blueprint.response(201, clinic_schemas.RedemptionSchema)
def redeem_code(body: dict[str, Any]) -> Visit:
    """Start a visit. Five unknown codes within an hour block the clinic for 10 minutes."""
    return codes.redeem_code(get_current_clinic_id(), body["code"], body["reference"])


@blueprint.get("/clinic/visits")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.VisitQuerySchema, location="query")
@blueprint.response(200, clinic_schemas.VisitPageSchema)
def list_visits(query: dict[str, Any]) -> dict[str, Any]:
    """Return a page of the clinic's visits. With `status` or `batch`, each visit has only its matching items."""
    return visits.list_visits(get_current_clinic_id(), **query)


@blueprint.get("/clinic/visits/<uuid:visit_id>")
@require_role("clinic")
@blueprint.response(200, clinic_schemas.ClinicVisitSchema)
def get_visit(visit_id: UUID) -> VisitDetails:
    """Return one visit with its items and guidelines."""
    return visits.get_visit(get_current_clinic_id(), visit_id)


@blueprint.patch("/clinic/visits/<uuid:visit_id>")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.VisitReferenceRequestSchema)
@blueprint.response(200, clinic_schemas.ClinicVisitSchema)
def update_visit(body: dict[str, str | None], visit_id: UUID) -> VisitDetails:
    """Change the clinic's own reference of the visit."""
    visits.set_reference(get_current_clinic_id(), visit_id, body["reference"])
    return visits.get_visit(get_current_clinic_id(), visit_id)


@blueprint.post("/clinic/items")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.SubmissionRequestSchema)
@blueprint.response(201, clinic_schemas.ClinicVisitSchema)
def submit_items(body: dict[str, Any]) -> VisitDetails:
    """Add pending items to an open visit, and return the visit. The request is idempotent."""
    items.submit_items(get_current_clinic_id(), **body)
    return visits.get_visit(get_current_clinic_id(), body["visit_id"])


@blueprint.put("/clinic/items/<uuid:item_id>")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.CorrectionRequestSchema)
@blueprint.response(200, ApplicationFactsSchema)
def correct_item(body: dict[str, Any], item_id: UUID) -> Application:
    """Change a pending item, or propose a correction to a confirmed or rejected one."""
    return items.correct_item(get_current_clinic_id(), item_id, **body)


@blueprint.delete("/clinic/items/<uuid:item_id>")
@require_role("clinic")
@blueprint.response(204)
def withdraw_item(item_id: UUID) -> None:
    """Delete a pending item."""
    items.withdraw_item(get_current_clinic_id(), item_id)


@blueprint.delete("/clinic/items/<uuid:item_id>/correction")
@require_role("clinic")
@blueprint.response(204)
def withdraw_correction(item_id: UUID) -> None:
    """Delete a pending correction."""
    items.withdraw_correction(get_current_clinic_id(), item_id)


@blueprint.post("/clinic/guidelines")
@require_role("clinic")
@blueprint.arguments(clinic_schemas.GuidelineRequestSchema)
@blueprint.response(201, clinic_schemas.SentGuidelineSchema)
def send_guideline(body: dict[str, Any]) -> Guideline:
    """Send a guideline about a visit. The request is idempotent."""
    return guidelines.send_guideline(get_current_clinic_id(), **body)


@blueprint.get("/clinic/suggestions")
@require_role("clinic")
@blueprint.response(200, clinic_schemas.SuggestionsSchema)
def get_suggestions() -> dict[str, Any]:
    """Return the clinic's recent products, batches, packages, professionals and guideline texts."""
    return list_suggestions(get_current_clinic_id())
