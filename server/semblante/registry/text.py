"""Text normalization. `splitSearchWords` in the app's `js/domain/searchCatalog.js` gives the same words."""

import html
import re
import unicodedata
from functools import lru_cache

UNPRINTABLE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ufffd]+")
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f.]")
WORD = re.compile(r"[a-z0-9]+")


# Most cells of a file repeat a holder, a class or a date.
@lru_cache(maxsize=4096)
def clean_text(text: str) -> str:
    """Resolve HTML entities, and replace each run of white space, control characters and undefined bytes by a space."""
    return " ".join(UNPRINTABLE_CHARACTERS.sub(" ", html.unescape(text)).split())


def split_search_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents and periods, so that "E.P.T.Q." is one word."""
    return WORD.findall(IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFD", text.lower())))


@lru_cache(maxsize=4096)
def normalize_search_text(text: str) -> str:
    return " ".join(split_search_words(text))
