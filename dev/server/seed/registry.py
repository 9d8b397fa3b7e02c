"""Real aesthetic products, by their public ANVISA registration. The GTINs are those of the CMED price list."""

from datetime import date

from semblante.database import get_current_time
from semblante.extensions import db
from semblante.registry.models import RegistryGtin, RegistryImport, RegistryProduct
from semblante.registry.products import Registration, build_device, build_medicine, compute_product_id

ABBVIE = "ABBVIE FARMACÊUTICA LTDA."
GALDERMA = "GALDERMA BRASIL LTDA"
MERZ = "MERZ FARMACÊUTICA COMERCIAL LTDA"
NUTRIEX = "NUTRIEX IMPORTACAO E EXPORTACAO DE PRODUTOS NUTRICIONAIS E FARMOQUIMICOS LTDA"
BUILDING_HEALTH = "BUILDING HEALTH DISTRIBUIDORA DE PRODUTOS PARA A SAUDE LTDA - EPP"
MEDSYSTEMS = "MEDSYSTEMS COMERCIO, IMPORTACAO E EXPORTACAO LTDA - EPP"
VR_MEDICAL = "VR MEDICAL IMPORTADORA E DISTRIBUIDORA DE PRODUTOS MÉDICOS LTDA"

# Number, name, holder, validity, whether it is active.
TOXINS = (
    ("198600019", "BOTOX", ABBVIE, date(2027, 9, 30), True),
    ("101470045", "BOTOX", "ALLERGAN PRODUTOS FARMACÊUTICOS LTDA", date(2027, 9, 30), False),
    ("169770001", "DYSPORT", "BEAUFOUR IPSEN FARMACÊUTICA LTDA", date(2029, 4, 30), True),
    ("112130220", "DYSPORT", "BIOSINTÉTICA FARMACÊUTICA LTDA", date(2010, 6, 30), False),
    ("188020001", "XEOMIN", MERZ, date(2029, 12, 31), True),
    ("106460180", "BOTULIFT", "LABORATORIO QUIMICO FARMACEUTICO BERGAMO LTDA", date(2030, 1, 31), True),
    ("116370230", "BOTULIM", "BLAU FARMACÊUTICA S.A.", date(2035, 2, 28), True),
    ("164250006", "NABOTA", "MOKSHA8 BRASIL INDUSTRIA E COMERCIO DE MEDICAMENTOS LTDA", date(2030, 2, 28), True),
    ("102980317", "PROSIGNE", "CRISTÁLIA PRODUTOS QUÍMICOS FARMACÊUTICOS LTDA.", date(2028, 3, 31), True),
)
GTINS = {
    "198600019": ("07897316802939", "07897316804827", "07897316805015"),
    "169770001": ("07898932171010", "07898932171102"),
    "188020001": ("07896112423409", "07899449200262"),
}
# Number, name, holder, risk class.
DEVICES = (
    ("82664440001", "JUVÉDERM VOLUMA WITH LIDOCAINE", ABBVIE, "IV"),
    ("82664440002", "JUVÉDERM VOLBELLA WITH LIDOCAINE", ABBVIE, "IV"),
    ("82664440007", "JUVÉDERM VOLIFT WITH LIDOCAINE", ABBVIE, "IV"),
    ("82664440005", "JUVEDERM VOLUX (com Lidocaína)", ABBVIE, "IV"),
    ("82664440004", "SKINVIVE by JUVÉDERM", ABBVIE, "IV"),
    ("82664440018", "HARMONYCA", ABBVIE, "IV"),
    ("80251760010", "Restylane", GALDERMA, "IV"),
    ("80251760013", "Restylane Kysse", GALDERMA, "IV"),
    ("80251760016", "Restylane Lyft", GALDERMA, "IV"),
    ("80251760014", "Restylane Volyme", GALDERMA, "IV"),
    ("80251760007", "RESTYLANE SKINBOOSTERS LIDOCAINE", GALDERMA, "IV"),
    ("80251760008", "Sculptra", GALDERMA, "IV"),
    ("80829430010", "Belotero® Balance Lidocaine", MERZ, "IV"),
    ("80829430008", "Belotero Intense Lidocaine", MERZ, "IV"),
    ("80829430012", "Belotero® Revive", MERZ, "IV"),
    ("80829430004", "Radiesse®", MERZ, "IV"),
    ("80829430001", "Ulthera System", MERZ, "II"),
    ("80451960015", "RENNOVA LIFT", NUTRIEX, "IV"),
    ("80451960207", "Rennova Ultra Deep", NUTRIEX, "IV"),
    ("80451960236", "Rennova Elleva", NUTRIEX, "IV"),
    ("80451960209", "RENNOVA® DIAMOND", NUTRIEX, "IV"),
    ("80451960235", "Rennova® Cannula", NUTRIEX, "II"),
    ("81277680002", "Ellansé®", BUILDING_HEALTH, "IV"),
    ("81277680005", "Perfectha Deep", BUILDING_HEALTH, "IV"),
    ("80102512649", "PROFHILO®", VR_MEDICAL, "IV"),
    ("80380269001", "Ultraformer III", MEDSYSTEMS, "II"),
    ("80380269016", "ULTRAFORMER MPT", MEDSYSTEMS, "II"),
    ("80380260006", "LAVIEEN", MEDSYSTEMS, "III"),
)


def seed_registry() -> None:
    """Add the products, unless the registry has been seeded or imported."""
    if db.session.query(RegistryImport).first() is not None:
        return
    products = [
        build_medicine(Registration(number, name, holder, "", valid_until, is_listed), "toxina botulínica a")
        for number, name, holder, valid_until, is_listed in TOXINS
    ]
    products += [
        build_device(Registration(number, name, holder, "", valid_until=None, is_listed=True), risk_class)
        for number, name, holder, risk_class in DEVICES
    ]
    db.session.add_all(RegistryProduct(**product._asdict()) for product in products)
    for number, gtins in GTINS.items():
        db.session.add_all(
            RegistryGtin(gtin=gtin, product_id=compute_product_id("medicines", number)) for gtin in gtins
        )
    db.session.add_all(
        RegistryImport(source=source, fetched_at=get_current_time()) for source in ("devices", "medicines")
    )
    db.session.commit()
