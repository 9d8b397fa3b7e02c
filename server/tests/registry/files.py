"""Builds small files in ANVISA's layouts. The products are invented, apart from brand names that the rules know."""

DEVICE_HEADER = (
    "NUMERO_REGISTRO_CADASTRO;NOME_TECNICO;CLASSE_RISCO;NOME_COMERCIAL;DETENTOR_REGISTRO_CADASTRO;"
    "VALIDADE_REGISTRO_CADASTRO;DT_ATUALIZACAO_DADO"
)
MEDICINE_HEADER = (
    "NOME_PRODUTO;NUMERO_REGISTRO_PRODUTO;DATA_VENCIMENTO_REGISTRO;CLASSE_TERAPEUTICA;EMPRESA_DETENTORA_REGISTRO;"
    "SITUACAO_REGISTRO;PRINCIPIO_ATIVO"
)
PRICE_HEADER = "SUBSTÂNCIA;REGISTRO;EAN 1;EAN 2;EAN 3;PRODUTO"


def build_device_row(name="Gel Exemplo", number="80000000001", *, risk_class="IV", validity="VIGENTE", category=""):
    return f"{number};{category};{risk_class};{name};INDÚSTRIA EXEMPLO LTDA;{validity};10/12/2026 19:00:00"


def build_device_rows(count):
    return [build_device_row(f"Gel Exemplo {index}", f"8{index:010}") for index in range(count)]


def build_medicine_row(
    name="EXEMPLOX", number="100000001", *, validity="092099", status="Ativo", ingredient="toxina botulínica a"
):
    return f'"{name}";{number};"{validity}";;"00000000000191 - FARMACÊUTICA EXEMPLO";"{status}";"{ingredient}"'


def build_price_row(ean="7890000000017", number="1000000010012"):
    return f'"SÓDIO;CÁLCIO";{number};{ean};    -     ;    -     ;EXEMPLOX'


def encode_lines(lines, encoding="cp1252", line_end="\n"):
    return "".join(line + line_end for line in lines).encode(encoding)


def build_device_file(*rows):
    return encode_lines([DEVICE_HEADER, *rows])


def build_medicine_file(*rows):
    return encode_lines([MEDICINE_HEADER, *rows])


def build_price_file(*rows):
    return encode_lines(["LISTA DE PREÇOS;;;;;", ";;;;;", PRICE_HEADER, *rows], "utf-8-sig", "\r\n")
