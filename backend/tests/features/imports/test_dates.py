from datetime import date

import pytest

from nipo.features.imports.pupils.rules.dates import (
    DateOrder,
    detect_date_order,
    parse_birth_year,
    parse_date,
)


@pytest.mark.parametrize(
    "text",
    [
        "2013-08-01",
        "2013/8/1",
        "20130801",
        "2013-08-01 00:00:00",
        "2013-08-01T00:00:00Z",
        "01/08/2013",
        "1.8.13",
        "01 08 2013",
        "1er août 2013",
        "jeu. 1 AOUT 2013",
        "01-Aug-13",
        "August 1st, 2013",
        "41487",
        "01/08/2013 à Mar Lodj",
        "1 août 2013 à Douala 5",
        "1 août 2013, Mar Lodj",
        "Yaoundé 2, le 01/08/2013",
    ],
)
def test_parse_date_reads_each_spelling(text):
    assert parse_date(text, DateOrder.DAY_FIRST) == date(2013, 8, 1)


@pytest.mark.parametrize(
    "text", ["", "2013", "vers 2013", "août 2013", "08/2013", "31/04/2013", "1 jui 2013", "9" * 99]
)
def test_parse_date_returns_none_for_an_incomplete_or_impossible_date(text):
    assert parse_date(text, DateOrder.DAY_FIRST) is None


@pytest.mark.parametrize(
    ("texts", "expected_order", "is_ambiguous"),
    [
        (["04/03/2013"], DateOrder.DAY_FIRST, True),
        (["04/03/2013", "24/12/2012"], DateOrder.DAY_FIRST, False),
        (["04/03/2013", "12/24/2012"], DateOrder.MONTH_FIRST, False),
        (["04/03/2013", "02/30/2013"], DateOrder.DAY_FIRST, True),
        (["24/12/2012", "12/24/2012"], DateOrder.DAY_FIRST, True),
        ([*["04/03/2013"] * 20, "05/21/2011"], DateOrder.DAY_FIRST, True),
        (["2013-04-03", "3 avril 2013", "05/05/2013"], DateOrder.DAY_FIRST, False),
    ],
)
def test_detect_date_order_is_month_first_only_when_proven(texts, expected_order, is_ambiguous):
    assert detect_date_order(texts) == (expected_order, is_ambiguous)


@pytest.mark.parametrize(
    ("text", "expected_year"),
    [
        ("2012", 2012),
        ("né vers 2012 à Mar Lodj", 2012),
        ("00/00/2012", 2012),
        ("août 2012", None),
        ("31/04/2012", None),
    ],
)
def test_parse_birth_year_reads_only_a_year_alone(text, expected_year):
    assert parse_birth_year(text) == expected_year
