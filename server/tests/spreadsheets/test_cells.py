import pytest

from muras.spreadsheets.cells import dates, labels, numbers, text
from muras.spreadsheets.errors import CellError


def get_error_code(parse, cell):
    with pytest.raises(CellError) as caught:
        parse(cell)
    return caught.value.code


@pytest.mark.parametrize("cell", ["42.8777", "42,8777", "4.28777E+01", "+42.8777", "４２.８７７７"])
def test_decimal_spellings_give_one_number(cell):
    assert numbers.parse_decimal(cell) == 42.8777


@pytest.mark.parametrize("cell", ["NaN", "inf", "n/a", "about 42", "42.87, 74.6", "42 87", "1e999"])
def test_text_that_is_not_a_number_is_refused(cell):
    assert get_error_code(numbers.parse_decimal, cell) == "invalid_number"


@pytest.mark.parametrize("cell", ["1500", "1\xa0500", "1500,00", "1500 сом", "1 500 KGS"])
def test_price_spellings_give_one_price(cell):
    assert numbers.parse_price(cell) == 1500


@pytest.mark.parametrize("cell", ["1.000", "1,500", "1.000 сом", "12.5", "300-500", "15 USD"])
def test_ambiguous_or_fractional_price_is_refused(cell):
    assert get_error_code(numbers.parse_price, cell) == "invalid_number"


def test_age_limit_may_end_with_a_plus():
    assert numbers.parse_age_limit("12+") == 12


@pytest.mark.parametrize(
    "cell",
    [
        "2027-01-16 18:30",
        "2027-01-16T18:30:00",
        "2027-01-16T12:30:00Z",
        "2027-01-16 18:30:00+06:00",
        "2027-01-16T04:30:00-08:00",
        "2027/01/16 18:30",
        "16.01.2027 18:30",
        "16.1.27, 18.30",
        "16 января 2027 г. в 18:30",
        "2027-ж., 16-январь 18:30",
        "16-Jan-2027 18:30:00",
        "January 16, 2027 6:30 PM",
        "46403,770833",
    ],
)
def test_date_spellings_give_one_timestamp_in_bishkek_time(cell):
    assert dates.parse_start(cell).isoformat() == "2027-01-16T18:30:00+06:00"


@pytest.mark.parametrize(
    "cell",
    ["18:30", "16.01", "2027", "31.02.2027", "01.16.2027", "2027-01-16 10:00-12:00", "завтра"],
)
def test_incomplete_or_impossible_date_is_refused(cell):
    assert get_error_code(dates.parse_start, cell) == "invalid_date"


def test_start_without_a_time_is_midnight():
    assert dates.parse_start("28.02.2027").isoformat() == "2027-02-28T00:00:00+06:00"


def test_end_without_a_time_includes_that_day():
    assert dates.parse_end("28.02.2027").isoformat() == "2027-02-28T23:59:00+06:00"


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["02/03/2027 10:00", "16/01/2027"], "day_first"),
        (["02/03/2027 10:00", "1/16/2027"], "month_first"),
        (["02/03/2027 10:00", "16.01.2027"], None),
        (["16/01/2027", "1/16/2027"], None),
    ],
)
def test_date_order_follows_the_days_above_twelve(cells, expected):
    assert dates.detect_date_order(cells) == expected


@pytest.mark.parametrize(
    "cell", ["?зг?н", "Ысык-К?л", "Ми?-Булак", "?ЗГ?Н", "??????? ?????", "Муз\ufffdей"]
)
def test_text_with_lost_letters_is_refused(cell):
    assert get_error_code(text.parse_text, cell) == "lost_characters"


@pytest.mark.parametrize("cell", ["Что? Где? Когда?", "Что?Где?Когда?", "Почему???", "Өзгөн"])
def test_question_marks_as_punctuation_are_accepted(cell):
    assert text.parse_text(cell) == cell


@pytest.mark.parametrize("cell", ["#N/A", "#ИМЯ?"])
def test_formula_error_is_refused(cell):
    assert get_error_code(text.parse_text, cell) == "formula_error"


@pytest.mark.parametrize(
    ("vocabulary", "cell", "expected"),
    [
        (labels.VENUE_TYPES, "Creative space", "creative_space"),
        (labels.VENUE_TYPES, "МУЗЕЙ", "museum"),
        (labels.VENUE_TYPES, "Эстелик", "monument"),
        (labels.REGIONS, "Иссык-Кульская обл.", "issyk_kul"),
        (labels.REGIONS, "Чүй облусу", "chuy"),
        (labels.REGIONS, "Ысык-Кол", "issyk_kul"),
        (labels.REGIONS, "Ош", "osh_city"),
        (labels.REGIONS, "Osh Region", "osh_region"),
        (labels.EVENT_CATEGORIES, "Көргөзмө", "exhibition"),
        (labels.EVENT_STATUSES, "Отменено", "cancelled"),
        (labels.BOOLEANS, "ИСТИНА", "true"),
    ],
)
def test_label_in_any_language_gives_its_code(vocabulary, cell, expected):
    assert vocabulary.parse_code(cell) == expected


def test_unknown_label_is_refused_with_the_codes():
    with pytest.raises(CellError, match="Expected one of: draft, published, unpublished"):
        labels.VENUE_STATUSES.parse_code("cancelled")


def test_whitespace_pasted_from_a_document_is_unified():
    assert text.normalize_text(" ул.\xa0Киевская\r\n96\vБишкек\x00") == "ул. Киевская\n96\nБишкек"
