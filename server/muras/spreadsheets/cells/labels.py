"""Codes with the Russian, Kyrgyz and English labels that a cell may hold instead."""

from collections.abc import Mapping, Sequence

from muras.spreadsheets.cells.text import fold_keyword, parse_text
from muras.spreadsheets.errors import CellError
from muras.spreadsheets.schemas import ImportErrorCode

# A Russian keyboard has no Kyrgyz letters.
RUSSIAN_SPELLING = str.maketrans("ңөүё", "ноуе")


class Vocabulary:
    def __init__(self, labels_by_code: Mapping[str, Sequence[str]]) -> None:
        self.codes = tuple(labels_by_code)
        self._codes_by_label = {
            fold_label(label): code
            for code, labels in labels_by_code.items()
            for label in (code, *labels)
        }

    def parse_code(self, text: str) -> str:
        code = self._codes_by_label.get(fold_label(parse_text(text)))
        if code is None:
            raise CellError(
                ImportErrorCode.UNKNOWN_CHOICE, f"Expected one of: {', '.join(self.codes)}"
            )
        return code


def fold_label(label: str) -> str:
    return fold_keyword(label).translate(RUSSIAN_SPELLING)


VENUE_TYPES = Vocabulary(
    {
        "museum": ("Museums", "Музей", "Музеи", "Музейлер"),
        "theater": ("Theatre", "Theaters", "Theatres", "Театр", "Театры", "Театрлар"),
        "gallery": ("Galleries", "Галерея", "Галереи", "Галереялар"),
        "workshop": ("Workshops", "Мастерская", "Мастерские", "Устакана", "Устаканалар"),
        "creative_space": (
            "Creative spaces",
            "Креативное пространство",
            "Творческое пространство",
            "Арт-пространство",
            "Арт-пространства",
            "Чыгармачыл мейкиндиктер",
            "Чыгармачыл мейкиндик",
        ),
        "monument": ("Monuments", "Памятник", "Памятники", "Эстелик", "Эстеликтер"),
    }
)


def list_region_labels(english: str, russian: str, adjective: str, kyrgyz: str) -> list[str]:
    return [
        *(f"{english} {suffix}" for suffix in ("", "Region", "Oblast")),
        *(f"{adjective} {suffix}" for suffix in ("", "область", "обл.")),
        *(f"{kyrgyz} {suffix}" for suffix in ("", "облусу", "областы")),
        russian,
    ]


REGIONS = Vocabulary(
    {
        "bishkek": ("Bishkek City", "Бишкек", "г. Бишкек", "Город Бишкек", "Бишкек шаары"),
        "osh_city": ("Osh", "Ош", "г. Ош", "Город Ош", "Ош шаары"),
        "batken": list_region_labels("Batken", "Баткен", "Баткенская", "Баткен"),
        "chuy": list_region_labels("Chuy", "Чуй", "Чуйская", "Чүй"),
        "issyk_kul": list_region_labels("Issyk-Kul", "Иссык-Куль", "Иссык-Кульская", "Ысык-Көл"),
        "jalal_abad": list_region_labels(
            "Jalal-Abad", "Джалал-Абад", "Джалал-Абадская", "Жалал-Абад"
        ),
        "naryn": list_region_labels("Naryn", "Нарын", "Нарынская", "Нарын"),
        "osh_region": (
            "Osh Oblast",
            "Ошская",
            "Ошская область",
            "Ошская обл.",
            "Ош облусу",
            "Ош областы",
        ),
        "talas": list_region_labels("Talas", "Талас", "Таласская", "Талас"),
    }
)

EVENT_CATEGORIES = Vocabulary(
    {
        "exhibition": ("Exhibitions", "Выставка", "Выставки", "Көргөзмө", "Көргөзмөлөр"),
        "concert": ("Concerts", "Концерт", "Концерты", "Концерттер"),
        "performance": ("Performances", "Спектакль", "Спектакли", "Спектаклдер"),
        "festival": ("Festivals", "Фестиваль", "Фестивали", "Фестивалдар"),
    }
)

STATUS_LABELS = {
    "draft": ("Черновик", "Долбоор"),
    "published": ("Опубликовано", "Опубликован", "Жарыяланган", "Жарыяланды"),
    "unpublished": ("Снято с публикации", "Снято", "Жарыядан алынган", "Алынган"),
}
VENUE_STATUSES = Vocabulary(STATUS_LABELS)
EVENT_STATUSES = Vocabulary(
    STATUS_LABELS | {"cancelled": ("Canceled", "Отменено", "Жокко чыгарылды")}
)

BOOLEANS = Vocabulary(
    {
        "true": ("1", "Yes", "Free", "Да", "Истина", "Бесплатно", "Ооба", "Акысыз"),
        "false": ("0", "No", "Paid", "Нет", "Ложь", "Платно", "Жок", "Акылуу"),
    }
)


def parse_boolean(text: str) -> bool:
    return BOOLEANS.parse_code(text) == "true"
