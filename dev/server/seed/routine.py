"""A home routine with four months of checks, which ends with this morning's products done."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.server.seed.records import push_records
from semblante.accounts.models import User
from semblante.routine.ids import create_check_id, create_reminder_id
from semblante.routine.schemas import WEEKDAYS

SLOT_HOURS = {"morning": 7, "afternoon": 13, "evening": 21}
STREAK_DAY_COUNT = 12

# Name, category, slots, weekdays, days ago of the start, days ago of the archiving.
PRODUCTS = (
    ("Vitamina C 10%", "serum", ["morning"], WEEKDAYS, 120, None),
    ("Protetor FPS 60", "sunscreen", ["morning", "afternoon"], WEEKDAYS, 120, None),
    ("Gel de limpeza", "cleanser", ["evening"], WEEKDAYS, 120, None),
    ("Creme reparador", "moisturizer", ["evening"], WEEKDAYS, 64, None),
    ("Ácido glicólico", "acid", ["evening"], (1, 3, 5), 45, None),
    ("Hidratante em gel", "moisturizer", ["evening"], WEEKDAYS, 120, 64),
    ("Tônico calmante", "toner", ["morning"], WEEKDAYS, 110, 82),
)


def is_done(days_ago: int, slot: str) -> bool:
    if days_ago == 0:
        return slot == "morning"
    is_day_missed = days_ago % 19 == 0
    is_slot_missed = slot != "morning" and days_ago % 6 == 1
    return days_ago <= STREAK_DAY_COUNT or not (is_day_missed or is_slot_missed)


def build_check(product_id: UUID, day: date, slot: str) -> dict[str, Any]:
    return {
        "id": str(create_check_id(product_id, day, slot)),
        "homeProductId": str(product_id),
        "day": day.isoformat(),
        "slot": slot,
        "doneAt": datetime.combine(day, time(SLOT_HOURS[slot])).astimezone().isoformat(),
    }


def seed_routine(patient: User) -> None:
    today = datetime.now().astimezone().date()
    products: list[dict[str, Any]] = []
    checks: list[dict[str, Any]] = []
    for name, category, slots, weekdays, start_days_ago, archive_days_ago in PRODUCTS:
        product_id = uuid4()
        products.append(
            {
                "id": str(product_id),
                "name": name,
                "brand": "Derma Exemplo",
                "category": category,
                "slots": slots,
                "weekdays": list(weekdays),
                "startDate": (today - timedelta(days=start_days_ago)).isoformat(),
                "archivedAt": (today - timedelta(days=archive_days_ago)).isoformat() if archive_days_ago else None,
            }
        )
        for days_ago in range(start_days_ago, archive_days_ago or -1, -1):
            day = today - timedelta(days=days_ago)
            if day.isoweekday() % 7 in weekdays:
                checks += [build_check(product_id, day, slot) for slot in slots if is_done(days_ago, slot)]

    reminder = {"id": str(create_reminder_id(patient.id, "evening")), "slot": "evening", "time": "21:30"}
    push_records(patient, "homeProducts", products)
    push_records(patient, "routineChecks", checks)
    push_records(patient, "reminderSettings", [{**reminder, "enabled": True}])
