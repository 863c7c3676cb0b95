"""The wording of pushes and SMS."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import Enum, auto
from itertools import groupby
from typing import NamedTuple

from babel.dates import format_date
from babel.lists import format_list

from nipo.features.notifications.sms.rules import convert_to_gsm, minimize_sms_segments
from nipo.rules.enums import AlertKind, Language
from nipo.rules.roll_modes import RollMode

# APNs and FCM refuse a payload above 4 KB. The app shows the whole text.
MAX_PUSH_BODY_LENGTH = 300


@dataclass(frozen=True)
class NotificationContent:
    push_title: str
    push_body: str
    # None for a notification that is never sent by SMS.
    sms_body: str | None
    # Added to the push's kind, school_id and pupil_id. The app routes a tap by them.
    push_data: Mapping[str, str] = field(default_factory=dict)


class TextKind(Enum):
    REPEATED_ABSENCE = auto()
    LOW_RATE = auto()
    CASE = auto()


# These leave about 40 characters of one SMS segment for the school's name and the first name.
_MAX_DATE_COUNTS = {TextKind.REPEATED_ABSENCE: 5, TextKind.LOW_RATE: 3, TextKind.CASE: 3}


class _PluralForms(NamedTuple):
    one: str
    other: str

    def choose_form(self, item_count: int) -> str:
        return self.one if item_count == 1 else self.other


@dataclass(frozen=True)
class _Templates:
    locale: str
    first_day_of_month: str
    dates: _PluralForms
    absences: Mapping[TextKind, str]
    # Replacements for a school that marks registers.
    register_absences: Mapping[TextKind, str]
    no_unexcused_absence: str
    contact_request: str
    call_request: str
    sms: str
    alerted_pupils: _PluralForms
    opened_cases: _PluralForms
    concerns: _PluralForms


_TEMPLATES = {
    Language.ENGLISH: _Templates(
        locale="en_GB",
        first_day_of_month="1",
        dates=_PluralForms("on {}", "on {}"),
        absences={
            TextKind.REPEATED_ABSENCE: "{first_name} missed lessons {dates}.",
            TextKind.LOW_RATE: "{first_name} has low attendance this term and was absent {dates}.",
            TextKind.CASE: "{first_name} keeps missing school, most recently {dates}.",
        },
        register_absences={TextKind.REPEATED_ABSENCE: "{first_name} missed school {dates}."},
        no_unexcused_absence="{first_name} has low attendance, with no recent unexcused absence.",
        contact_request="Please contact the school.",
        call_request="Please call us on {phone}.",
        sms="{title}: {body}",
        alerted_pupils=_PluralForms("{} pupil has a new alert.", "{} pupils have a new alert."),
        opened_cases=_PluralForms("{} new case to follow up.", "{} new cases to follow up."),
        concerns=_PluralForms(
            "A concern was reported for {} pupil.", "Concerns were reported for {} pupils."
        ),
    ),
    Language.FRENCH: _Templates(
        locale="fr",
        first_day_of_month="1er",
        dates=_PluralForms("le {}", "les {}"),
        absences={
            TextKind.REPEATED_ABSENCE: "{first_name} a manqué des cours {dates}.",
            TextKind.LOW_RATE: "{first_name} manque trop de cours, notamment {dates}.",
            TextKind.CASE: "{first_name} continue de manquer l’école, dernièrement {dates}.",
        },
        register_absences={
            TextKind.REPEATED_ABSENCE: "{first_name} a manqué l’école {dates}.",
            TextKind.LOW_RATE: "{first_name} manque trop l’école, notamment {dates}.",
        },
        no_unexcused_absence=(
            "{first_name} a un taux de présence faible, sans absence non justifiée récente."
        ),
        contact_request="Merci de contacter l’école.",
        call_request="Appelez-nous au {phone}.",
        sms="{title} : {body}",
        alerted_pupils=_PluralForms(
            "{} élève a une nouvelle alerte.", "{} élèves ont une nouvelle alerte."
        ),
        opened_cases=_PluralForms("{} nouveau dossier à suivre.", "{} nouveaux dossiers à suivre."),
        concerns=_PluralForms(
            "Inquiétude signalée pour {} élève.", "Inquiétudes signalées pour {} élèves."
        ),
    ),
}


# The link is last, so that no phone takes punctuation for a part of it.
_INVITE_TEMPLATES = {
    Language.ENGLISH: "{school} invites you to the Nipo app. Invite {code}: {link}",
    Language.FRENCH: "{school} vous invite sur l'appli Nipo. Invitation {code} : {link}",
}


def choose_text_kind(alert_kinds: Collection[AlertKind], *, has_case: bool) -> TextKind:
    if has_case:
        return TextKind.CASE
    if AlertKind.REPEATED_ABSENCE in alert_kinds:
        return TextKind.REPEATED_ABSENCE
    return TextKind.LOW_RATE


def build_family_content(
    text_kind: TextKind,
    language: Language,
    *,
    school_name: str,
    school_phone: str | None,
    first_name: str,
    absence_dates: Collection[date],
    roll_mode: RollMode = RollMode.LESSON,
) -> NotificationContent:
    templates = _TEMPLATES[language]
    request = (
        templates.call_request.format(phone=school_phone)
        if school_phone
        else templates.contact_request
    )
    absences = describe_absences(text_kind, language, first_name, absence_dates, roll_mode)
    body = f"{absences} {request}"
    sms_body = convert_to_gsm(templates.sms.format(title=school_name, body=body))
    return NotificationContent(school_name, body, sms_body)


def describe_absences(
    text_kind: TextKind,
    language: Language,
    first_name: str,
    absence_dates: Collection[date],
    roll_mode: RollMode,
) -> str:
    templates = _TEMPLATES[language]
    if not absence_dates:
        return templates.no_unexcused_absence.format(first_name=first_name)
    dates = sorted(absence_dates)[-_MAX_DATE_COUNTS[text_kind] :]
    date_phrase = templates.dates.choose_form(len(dates)).format(_format_dates(dates, templates))
    template = templates.absences[text_kind]
    if roll_mode != RollMode.LESSON:
        template = templates.register_absences.get(text_kind, template)
    return template.format(first_name=first_name, dates=date_phrase)


def describe_counts(
    language: Language, *, alerted_pupil_count: int, case_count: int, concern_pupil_count: int
) -> str:
    templates = _TEMPLATES[language]
    counts = (
        (templates.opened_cases, case_count),
        (templates.concerns, concern_pupil_count),
        (templates.alerted_pupils, alerted_pupil_count),
    )
    return " ".join(forms.choose_form(count).format(count) for forms, count in counts if count)


def _format_dates(sorted_dates: list[date], templates: _Templates) -> str:
    """Name each month once, after its last day: "29 January, 1 and 2 February"."""
    items: list[str] = []
    for month_start, dates in groupby(sorted_dates, key=lambda day: day.replace(day=1)):
        items += [templates.first_day_of_month if day.day == 1 else str(day.day) for day in dates]
        items[-1] += " " + format_date(month_start, "MMMM", templates.locale)
    return format_list(items, locale=templates.locale)


def build_written_content(
    school_name: str, school_phone: str | None, body: str, context: str | None = None
) -> NotificationContent:
    """context names the pupil or the author, for a recipient who has several conversations."""
    push_body = f"{context}: {body}" if context else body
    if len(push_body) > MAX_PUSH_BODY_LENGTH:
        push_body = push_body[: MAX_PUSH_BODY_LENGTH - 1] + "…"
    sender = f"{school_name} ({context})" if context else school_name
    sms_body = f"{sender}: {body}\nTel. {school_phone}" if school_phone else f"{sender}: {body}"
    return NotificationContent(school_name, push_body, minimize_sms_segments(sms_body))


def build_invite_sms(school_name: str, language: Language, code: str, link: str) -> str:
    return convert_to_gsm(
        _INVITE_TEMPLATES[language].format(school=school_name, code=code, link=link)
    )
