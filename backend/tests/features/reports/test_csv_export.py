import csv
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from nipo.features.reports.exports.rules import CSV_LOCALES, escape_text_cell


@pytest.mark.parametrize("text", ["=1+1", "+A1", "-A1", "@SUM(A1)", " =1", "\uff1d1+1"])
def test_formula_gets_an_apostrophe(text):
    assert escape_text_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["007", "6-1", "6/2", "3e2", "1 A", "8 Mars", "May 5", "True", "FAUX", "#N/A"]
)
def test_name_that_excel_would_convert_gets_an_apostrophe(text):
    assert escape_text_cell(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["6e A", "3e 2", "1A", "Form 1", "N'Diaye", "Marie-Ève", "May", "Ọlá"]
)
def test_ordinary_name_is_unchanged(text):
    assert escape_text_cell(text) == text


@given(
    text=st.text('=+-@,;\t\n" a1', max_size=8),
    locale=st.sampled_from(list(CSV_LOCALES.values())),
    reader_delimiter=st.sampled_from(",;\t"),
)
def test_no_cell_is_a_formula_under_any_separator(text, locale, reader_delimiter):
    content = locale.format_rows([[escape_text_cell(text)] * 2])

    rows = csv.reader(StringIO(content), delimiter=reader_delimiter)

    assert not any(cell.lstrip().startswith(tuple("=+-@")) for row in rows for cell in row)
