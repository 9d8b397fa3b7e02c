"""Two clinics, with a confirmed item, pending items and guidelines for the sample patient."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import time_machine

from dev.server.seed.accounts import create_user
from dev.server.seed.applications import CHEEKS, UPPER_FACE
from semblante.accounts.models import Clinic, User
from semblante.clinics.clinic_schemas import SubmittedItemSchema
from semblante.clinics.codes import create_code, redeem_code
from semblante.clinics.guidelines import send_guideline
from semblante.clinics.items import submit_items
from semblante.clinics.review import review_application
from semblante.database import get_current_time

TOXIN = {
    "type": "toxin",
    "productName": "Botox",
    "brand": "AbbVie",
    "batch": "C7731",
    "amount": 36,
    "unit": "U",
    "regionIds": UPPER_FACE,
    "professional": "Dra. Helena Exemplo",
}
SKINBOOSTER = {
    "type": "skinbooster",
    "productName": "Restylane Vital",
    "brand": "Galderma",
    "batch": "S1180",
    "amount": 1,
    "unit": "mL",
    "regionIds": ["neck"],
    "professional": "Dra. Helena Exemplo",
}
BIOSTIMULATOR = {
    "type": "biostimulator",
    "productName": "Sculptra",
    "brand": "Galderma",
    "batch": "3K1190",
    "amount": 8,
    "unit": "mL",
    "regionIds": CHEEKS,
    "professional": "Dr. Rui Exemplo",
}


def seed_clinics(patient: User) -> None:
    aurora = Clinic(name="Clínica Aurora", registry_number="CNES 0000001")
    boreal = Clinic(name="Clínica Boreal", registry_number="CNES 0000002")
    create_user("aurora@semblante.test", "Helena Exemplo", aurora)
    create_user("boreal@semblante.test", "Rui Exemplo", boreal)

    with time_machine.travel(get_current_time() - timedelta(days=75)):
        (item_id,) = record_visit(patient, boreal, [BIOSTIMULATOR], "Seu retorno está marcado. Traga suas dúvidas.")
        review_application(patient.id, item_id, {"status": "confirmed", "expected_version": 1})
    record_visit(
        patient,
        aurora,
        [TOXIN, SKINBOOSTER],
        "Obrigada pela visita! Siga os cuidados que combinamos na consulta e, se notar algo diferente, fale conosco.",
    )


def record_visit(patient: User, clinic: Clinic, contents: list[dict[str, Any]], guideline_body: str) -> list[UUID]:
    """Redeem a code, submit `contents` and send a guideline. Return the ids of the items."""
    visit = redeem_code(clinic.id, create_code(patient.id).code, reference="1042")
    dates = {"date": visit.date.isoformat(), "expiryDate": (visit.date + timedelta(days=420)).isoformat()}
    items = [SubmittedItemSchema().load({"id": uuid4(), **dates, **content}) for content in contents]
    submit_items(clinic.id, visit.id, items)
    send_guideline(clinic.id, uuid4(), visit.id, guideline_body)
    return [item["id"] for item in items]
