"""The synced collections. A parent precedes its children, because push applies them in this order."""

from semblante.sync.collection import Collection
from semblante.sync.collections.applications import applications
from semblante.sync.collections.clinics import clinic_links, guidelines, visits
from semblante.sync.collections.photos import photos
from semblante.sync.collections.routine import home_products, reminder_settings, routine_checks

COLLECTIONS: tuple[Collection, ...] = (
    applications,
    photos,
    clinic_links,
    visits,
    guidelines,
    home_products,
    routine_checks,
    reminder_settings,
)
