"""One-time codes, and the messages that carry them. An address is an email or an E.164 number."""

import secrets

from nipo.rules.enums import Language

SIGN_IN_CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

_MAIL_TEMPLATES = {
    Language.ENGLISH: (
        "Your Nipo code: {code}",
        "Your code to sign in to Nipo is {code}. It works once, for {minutes} minutes.\n\n"
        "If you did not ask for it, ignore this message.\n",
    ),
    Language.FRENCH: (
        "Votre code Nipo : {code}",
        "Votre code de connexion à Nipo est {code}. "
        "Il est valable une fois, pendant {minutes} minutes.\n\n"
        "Si vous ne l’avez pas demandé, ignorez ce message.\n",
    ),
}
# Autofill finds the digits that follow the word "code".
_SMS_TEMPLATES = {
    Language.ENGLISH: "Your Nipo code is {code}. It works for {minutes} minutes. Do not share it.",
    Language.FRENCH: "Votre code Nipo est {code}. Valable {minutes} minutes. Ne le partagez pas.",
}


def is_email(address: str) -> bool:
    return "@" in address


def generate_code() -> str:
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def build_code_mail(code: str, language: Language) -> tuple[str, str]:
    """Return the subject and the body."""
    subject, body = _MAIL_TEMPLATES[language]
    return subject.format(code=code), body.format(code=code, minutes=CODE_LIFETIME_MINUTES)


def build_code_sms(code: str, language: Language) -> str:
    return _SMS_TEMPLATES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES)
