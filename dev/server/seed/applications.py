"""Three years of applications that end a few weeks before today."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.server.seed.records import push_records
from semblante.accounts.models import User
from semblante.database import get_current_time

UPPER_FACE = ["forehead", "glabella", "crows_feet_left", "crows_feet_right"]
LIPS = ["lips_upper", "lips_lower"]
JAW = ["jaw_left", "jaw_right"]
CHEEKS = ["cheek_left", "cheek_right"]

# Days ago, type, product, brand, batch, amount, unit, regions.
HISTORY = (
    (29, "filler", "Restylane Kysse", "Galderma", "L2291", 1, "mL", LIPS),
    (38, "toxin", "Botox", "AbbVie", "C6104", 42, "U", UPPER_FACE),
    (114, "biostimulator", "Radiesse", "Merz", "B0417", 1.5, "mL", JAW),
    (130, "technology", "Ultraformer MPT", "Classys", None, 1, "session", ["neck", "submental"]),
    (157, "toxin", "Botox", "AbbVie", "C5520", 40, "U", UPPER_FACE),
    (236, "skinbooster", "Profhilo", "IBSA", "S0932", 2, "mL", CHEEKS),
    (291, "toxin", "Botox", "AbbVie", "C4871", 36, "U", ["forehead", "glabella"]),
    (402, "filler", "Restylane Kysse", "Galderma", "L1873", 0.8, "mL", LIPS),
    (441, "toxin", "Dysport", "Ipsen", "W20716", 110, "U", UPPER_FACE),
    (548, "biostimulator", "Sculptra", "Galderma", "2J0584", 8, "mL", [*CHEEKS, "temple_left", "temple_right"]),
    (610, "toxin", "Botox", "AbbVie", "C3309", 38, "U", UPPER_FACE),
    (733, "filler", "Juvéderm Voluma", "AbbVie", "VB20A7", 1, "mL", ["chin"]),
    (820, "toxin", "Xeomin", "Merz", "233014", 30, "U", ["forehead", "glabella"]),
    (1050, "toxin", "Botox", "AbbVie", "C1756", 20, "U", ["glabella"]),
)


def seed_applications(patient: User) -> None:
    today = get_current_time().date()
    applications: list[dict[str, Any]] = []
    for days_ago, application_type, product_name, brand, batch, amount, unit, region_ids in HISTORY:
        date = today - timedelta(days=days_ago)
        applications.append(
            {
                "id": str(uuid4()),
                "date": date.isoformat(),
                "type": application_type,
                "productName": product_name,
                "brand": brand,
                "batch": batch,
                "expiryDate": (date + timedelta(days=420)).isoformat() if batch else None,
                "amount": amount,
                "unit": unit,
                "regionIds": region_ids,
                "professional": "Dra. Helena Exemplo",
            }
        )
    applications[0]["notes"] = "Inchaço leve nos dois primeiros dias."
    applications[1]["regionAmounts"] = {"forehead": 10, "glabella": 20, "crows_feet_left": 6, "crows_feet_right": 6}
    push_records(patient, "applications", applications)
