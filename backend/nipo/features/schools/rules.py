"""The time zones and the default language of each country."""

from collections import defaultdict
from importlib.resources import files

from babel.languages import get_territory_language_info
from phonenumbers import SUPPORTED_REGIONS

from nipo.rules.enums import Language

# zone.tab lists a country's most populous zone first, except where it orders by geography.
_PRINCIPAL_TIMEZONES = frozenset(
    {
        "America/Sao_Paulo",
        "America/Toronto",
        "Asia/Tashkent",
        "Australia/Sydney",
        "Europe/Kyiv",
        "Europe/Moscow",
    }
)


def _read_country_timezones() -> dict[str, list[str]]:
    timezones = defaultdict(list)
    for line in files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines():
        if not line.startswith("#"):
            country, _coordinates, timezone, *_comment = line.split("\t")
            timezones[country].append(timezone)
    return {
        country: sorted(names, key=lambda name: name not in _PRINCIPAL_TIMEZONES)
        for country, names in timezones.items()
        if country in SUPPORTED_REGIONS
    }


# By ISO 3166-1 alpha-2 code, for countries with a numbering plan. The first zone is the default.
COUNTRY_TIMEZONES = _read_country_timezones()
TIMEZONES = frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())


def get_default_language(country: str, fallback: Language) -> Language:
    """Return the language with the most speakers in country, or fallback when it has neither."""
    usage = get_territory_language_info(country)
    return max(
        (language for language in Language if language in usage),
        key=lambda language: float(usage[language]["population_percent"] or 0),
        default=fallback,
    )
