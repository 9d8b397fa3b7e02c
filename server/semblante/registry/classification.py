"""Decides which products are aesthetic. That ranks them, puts them in the offline catalog and proposes their type."""

import re
from collections.abc import Collection
from typing import NamedTuple

INJECTABLE = ("III", "IV")
CLASS_IV = ("IV",)
EQUIPMENT = ("II", "III", "IV")

HYALURONIC_ACID = "acido hialuronico"
HYDROXYAPATITE = "hidroxiapatita de calcio"
POLYLACTIC_ACID = "acido polilatico plla"


class Rule(NamedTuple):
    """`pattern` matches whole words of a device's normalized commercial and technical names.

    Without a `brand`, the product shows its holder. `keywords` are further words that find the product.
    """

    application_type: str
    brand: str | None
    pattern: str = ""
    risk_classes: Collection[str] = ()
    keywords: str = ""


TOXIN_RULE = Rule("toxin", None)

# The first match wins. The risk class keeps out a brand's cannulas, gels and other accessories.
# Equally good search results are listed in the order in which their brands first appear here.
DEVICE_RULES = (
    Rule("skinbooster", "Juvéderm", "skinvive|juvederm volite", INJECTABLE, HYALURONIC_ACID),
    Rule("skinbooster", "Restylane", "restylane skinboosters?", INJECTABLE, HYALURONIC_ACID),
    Rule("skinbooster", "Belotero", "belotero revive", INJECTABLE, HYALURONIC_ACID),
    Rule("skinbooster", "Profhilo", "profhilo", INJECTABLE, HYALURONIC_ACID),
    Rule("biostimulator", "Sculptra", "sculptra", INJECTABLE, POLYLACTIC_ACID),
    Rule("biostimulator", "Radiesse", "radiesse", INJECTABLE, HYDROXYAPATITE),
    Rule("biostimulator", "Ellansé", "ellanse", INJECTABLE, "policaprolactona"),
    Rule("biostimulator", "HArmonyCa", "harmonyca", INJECTABLE, HYDROXYAPATITE),
    Rule("biostimulator", "Rennova", "rennova elleva", CLASS_IV, POLYLACTIC_ACID),
    Rule("biostimulator", "Rennova", "rennova (diamond|caha)", CLASS_IV, HYDROXYAPATITE),
    Rule("biostimulator", "Milimetric", "milimetric pro (caha|plla)", INJECTABLE),
    Rule("biostimulator", "AestheFill", "aesthefill", INJECTABLE),
    Rule("biostimulator", "STIIM", "stiim", INJECTABLE, HYDROXYAPATITE),
    Rule("other", "Rennova", "rennova pdo", CLASS_IV, "fios"),
    Rule("other", "Aptos", "fios aptos", INJECTABLE),
    Rule("filler", "Juvéderm", "juvederm", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Restylane", "restylane", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Belotero", "belotero", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Rennova", "rennova", CLASS_IV, HYALURONIC_ACID),
    Rule("filler", "Art Filler", "art filler", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Biogelis", "biogelis", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "e.p.t.q.", "eptq", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "EvoFill", "evofill", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Kirialys", "kirialys", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Milimetric", "milimetric pro", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Neuramis", "neuramis", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Perfectha", "perfectha", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Revanesse", "revanesse", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Saypha", "saypha", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Sofiderm", "sofiderm", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Stylage", "stylage", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Teosyal", "teosyal", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", "Yvoire", "yvoire", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", None, "singderm|mesofiller|louna fillers|ammi b filler", INJECTABLE, HYALURONIC_ACID),
    Rule("filler", None, "linnea safe|biossimetric", INJECTABLE, "pmma"),
    Rule("filler", None, "preench(edor|imento) (intradermico|dermico|facial|de tecidos moles)", INJECTABLE),
    Rule("filler", None, "(hialuronico|hyaluronic) (facial|[a-z]+ lido)", INJECTABLE, HYALURONIC_ACID),
    Rule("technology", "Ultraformer", "ultraformer", EQUIPMENT, "ultrassom microfocado"),
    Rule("technology", "Ulthera", "ulthera(py)?", EQUIPMENT, "ultherapy ultrassom microfocado"),
    Rule("technology", "Lavieen", "lavieen", EQUIPMENT, "laser"),
    Rule("technology", "Fotona", "fotona", EQUIPMENT),
    Rule("technology", None, "emsculpt|emface|hydrafacial|liftera|scizer|sofwave|thermage|volnewmer", EQUIPMENT),
    Rule("technology", None, "(em|para) estetica", EQUIPMENT),
)

# The words by which patients name a type.
TYPE_KEYWORDS = {
    "toxin": "toxina botulinica",
    "filler": "preenchedor preenchimento",
    "biostimulator": "bioestimulador de colageno",
    "skinbooster": "skinbooster skin booster",
}

# These describe a whole class of products, so having them in its name does not make a product a better result.
GENERIC_WORDS = frozenset(" ".join([HYALURONIC_ACID, *TYPE_KEYWORDS.values()]).split())

BRAND_RANKS = {
    brand: rank for rank, brand in enumerate(dict.fromkeys(rule.brand for rule in DEVICE_RULES if rule.brand))
}
UNKNOWN_BRAND_RANK = 1000

COMPILED_DEVICE_RULES = [(re.compile(rf"\b({rule.pattern})\b"), rule) for rule in DEVICE_RULES]
ANY_DEVICE_PATTERN = re.compile(rf"\b({'|'.join(rule.pattern for rule in DEVICE_RULES)})\b")


def classify_device(normalized_names: str, risk_class: str) -> Rule | None:
    # Almost no device matches, and one combined search rules that out faster than the list.
    if not ANY_DEVICE_PATTERN.search(normalized_names):
        return None
    for pattern, rule in COMPILED_DEVICE_RULES:
        if risk_class in rule.risk_classes and pattern.search(normalized_names):
            return rule
    return None


def classify_medicine(normalized_class: str, normalized_ingredient: str) -> Rule | None:
    # The ingredient of an antitoxin serum also contains "toxina botulinica", but does not start with it.
    is_toxin = normalized_ingredient.startswith("toxina botulinica")
    return TOXIN_RULE if is_toxin or normalized_class == "agente paralisante neuromuscular" else None
