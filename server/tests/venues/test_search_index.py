import pytest

from muras.venues.search_index import SearchIndex

NAMES = [
    "Өзгөн",
    "Молодёжный театр",
    "Таш-Рабат",
    "Джалал-Абад",
    "Сулайман-Тоо",
    "Галерея «Теңир»",
    "Алатоо",
    "Children's Art Centre",
    "100% войлок",
    "Дом Чынгыза Айтматова",
]


def build_index(names):
    search_index = SearchIndex()
    for name in names:
        search_index.put_document(name, (name,))
    return search_index


def search(query, names=NAMES):
    return list(build_index(names).find_documents(query))


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("озгон", "Өзгөн"),
        ("özgön", "Өзгөн"),
        ("ӨЗГӨН", "Өзгөн"),
        ("молодежный", "Молодёжный театр"),
        ("molodyozhny", "Молодёжный театр"),
        ("ташрабат", "Таш-Рабат"),
        ("tash rabat", "Таш-Рабат"),
        ("рабат таш", "Таш-Рабат"),
        ("jalal abad", "Джалал-Абад"),
        ("dzhalal-abad", "Джалал-Абад"),
        ("zhalal abad", "Джалал-Абад"),
        ("жалал-абад", "Джалал-Абад"),
        ("suleiman too", "Сулайман-Тоо"),
        ('"тенир"', "Галерея «Теңир»"),
        ("ala too", "Алатоо"),
        ("childrens", "Children's Art Centre"),
        ("chingiz aytmatov", "Дом Чынгыза Айтматова"),
    ],
)
def test_spelling_variant_finds_the_name(query, expected):
    assert search(query) == [expected]


@pytest.mark.parametrize("query", ["t", "ta", "tas", "tash", "tash r", "таш-ра"])
def test_name_is_found_at_every_keystroke(query):
    assert "Таш-Рабат" in search(query)


@pytest.mark.parametrize("query", ["робат", "рабта", "рабаат", "ращат", "rabet"])
def test_one_typo_in_a_word_of_five_letters_is_tolerated(query):
    assert search(query) == ["Таш-Рабат"]


@pytest.mark.parametrize("query", ["робот", "тош", "абат"])
def test_two_typos_or_a_typo_in_a_short_word_find_nothing(query):
    assert search(query) == []


@pytest.mark.parametrize("query", ["the centre of art", "им. Айтматов"])
def test_stop_word_is_not_required(query):
    assert search(query, ["Aitmatov Art Centre", "Theatre"]) == ["Aitmatov Art Centre"]


def test_stop_word_alone_is_a_prefix():
    assert search("the", ["Aitmatov Art Centre", "Theatre"]) == ["Theatre"]


def test_every_word_must_match():
    assert search("таш театр") == []


@pytest.mark.parametrize(("query", "expected"), [("%", ["100% войлок"]), ("_", []), ("«-»", [])])
def test_symbols_are_text(query, expected):
    assert search(query) == expected


def test_whole_name_ranks_before_whole_word_then_prefix_then_typo():
    names = ["Манаш", "Манасчы", "Манас Ордо", "Манас"]

    assert search("манас", names) == ["Манас", "Манас Ордо", "Манасчы", "Манаш"]


def test_shorter_name_ranks_first_among_equal_matches():
    names = ["Музей изобразительных искусств", "Музей Фрунзе"]

    assert search("музей", names) == ["Музей Фрунзе", "Музей изобразительных искусств"]


@pytest.mark.parametrize("query", ["таш рабат", "ташрабат", "раб", "робат"])
def test_removed_document_is_not_found(query):
    search_index = build_index(NAMES)

    search_index.remove_document("Таш-Рабат")

    assert list(search_index.find_documents(query)) == []


def test_removal_keeps_the_other_documents_of_a_word():
    search_index = build_index(["Музей Фрунзе", "Музей Манаса"])

    search_index.remove_document("Музей Фрунзе")

    assert list(search_index.find_documents("муз")) == ["Музей Манаса"]
