"""The text of the message that an alert sends."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from itertools import groupby

from babel.dates import format_date
from babel.lists import format_list

from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.sms.rules import convert_to_gsm
from nipo.rules.enums import Language, Role

# Leaves about 60 characters of one SMS segment for the school's name and the first name.
MAX_DATE_COUNT = 5


@dataclass(frozen=True)
class _Templates:
    locale: str
    first_day_of_month: str
    one_date: str
    several_dates: str
    parent_request: str
    sms: str


_TEMPLATES = {
    Language.ENGLISH: _Templates(
        locale="en_GB",
        first_day_of_month="1",
        one_date="{first_name} missed lessons on {dates}.",
        several_dates="{first_name} missed lessons on {dates}.",
        parent_request="Please contact the school.",
        sms="{title}: {body}",
    ),
    Language.FRENCH: _Templates(
        locale="fr",
        first_day_of_month="1er",
        one_date="{first_name} a manqué des cours le {dates}.",
        several_dates="{first_name} a manqué des cours les {dates}.",
        parent_request="Merci de contacter l’école.",
        sms="{title} : {body}",
    ),
}


def build_alert_message(
    school_name: str,
    first_name: str,
    absence_dates: Collection[date],
    language: Language,
    recipient_role: Role,
) -> NotificationContent:
    """Name the latest MAX_DATE_COUNT of absence_dates, which is not empty."""
    templates = _TEMPLATES[language]
    dates = sorted(absence_dates)[-MAX_DATE_COUNT:]
    sentence = templates.one_date if len(dates) == 1 else templates.several_dates
    body = sentence.format(first_name=first_name, dates=_format_dates(dates, templates))
    if recipient_role == Role.PARENT:
        body = f"{body} {templates.parent_request}"
    sms_body = convert_to_gsm(templates.sms.format(title=school_name, body=body))
    return NotificationContent(school_name, body, sms_body)


def _format_dates(sorted_dates: list[date], templates: _Templates) -> str:
    """Name each month once, after its last day: "29 January, 1 and 2 February"."""
    items: list[str] = []
    for month_start, dates in groupby(sorted_dates, key=lambda day: day.replace(day=1)):
        items += [templates.first_day_of_month if day.day == 1 else str(day.day) for day in dates]
        items[-1] += " " + format_date(month_start, "MMMM", templates.locale)
    return format_list(items, locale=templates.locale)
