"""The code tables of an application. The app's `js/domain/` has the same values; a test compares them."""

APPLICATION_TYPES = ("toxin", "filler", "biostimulator", "skinbooster", "technology", "other")
TYPES_WITH_OPTIONAL_REGION = ("technology", "other")
UNITS = ("U", "mL", "session", "other")
DATE_PRECISIONS = ("day", "month", "year")
SOURCES = ("self", "clinic")
STATUSES = ("pending", "confirmed", "rejected")
CORRECTION_STATUSES = ("pending", "accepted", "declined")

FACE_REGION_IDS = (
    "forehead",
    "glabella",
    "under_eyes",
    "nose",
    "nasolabial_folds",
    "lips_upper",
    "lips_lower",
    "marionette_lines",
    "chin",
    "neck",
    "temple_left",
    "temple_right",
    "crows_feet_left",
    "crows_feet_right",
    "cheek_left",
    "cheek_right",
    "jaw_left",
    "jaw_right",
)
OFF_MAP_REGION_IDS = (
    "masseter",
    "submental",
    "eyebrows",
    "perioral_lines",
    "chest",
    "hands",
    "arms",
    "underarms",
    "abdomen",
    "buttocks",
    "thighs",
    "scalp",
    "other",
    "unknown",
)
REGION_IDS = FACE_REGION_IDS + OFF_MAP_REGION_IDS
