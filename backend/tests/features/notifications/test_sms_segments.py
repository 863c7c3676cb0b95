import pytest

from nipo.features.notifications.sms.rules import (
    convert_to_gsm,
    count_sms_segments,
    minimize_sms_segments,
)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Ɣaɣa", "Gaga"),
        ("Bəti Ǝnǝ", "Beti Ene"),
        ("Eʋe Aƒi", "Eve Afi"),
        ("Ɩsɩ Mbʉ Ɨla", "Isi Mbu Ila"),
        ("Saʿid", "Sa'id"),
        ("Awa [B] {2}", "Awa [B] {2}"),
    ],
)
def test_latin_name_keeps_an_sms_in_one_segment(name, expected):
    assert convert_to_gsm(name) == expected
    assert count_sms_segments(expected.ljust(150)) == 1


@pytest.mark.parametrize(
    ("character", "length", "expected_count"),
    [("a", 160, 1), ("a", 161, 2), ("[", 80, 1), ("[", 81, 2), ("ف", 70, 1), ("ف", 71, 2)],
)
def test_segment_count_depends_on_the_alphabet_and_the_length(character, length, expected_count):
    assert count_sms_segments(character * length) == expected_count


@pytest.mark.parametrize(("repeat_count", "expected_word"), [(17, "fête"), (18, "fete")])
def test_written_text_loses_accents_only_to_save_a_segment(repeat_count, expected_word):
    assert minimize_sms_segments("fête" * repeat_count) == expected_word * repeat_count
