"""Combines the notes of a replaced application with those of its successor."""

from semblante.errors import ApiError
from semblante.schemas import MAX_NOTE_LENGTH


def append_notes(patient_note: str | None, notes: list[str | None]) -> str | None:
    """Return `patient_note` followed by each of `notes` that it does not contain yet."""
    text = patient_note or ""
    for note in notes:
        if note and note not in text:
            text = f"{text}\n\n{note}".strip()
    if len(text) > MAX_NOTE_LENGTH:
        raise ApiError(409, "notes_too_long", f"The combined notes have more than {MAX_NOTE_LENGTH} characters.")
    return text or None
