from nipo.features.notifications.sms.rules import convert_to_gsm
from nipo.rules.enums import Language

# The link is last, so that no phone takes punctuation for a part of it.
_TEMPLATES = {
    Language.ENGLISH: "{school} invites you to the Nipo app. Invite {code}: {link}",
    Language.FRENCH: "{school} vous invite sur l'appli Nipo. Invitation {code} : {link}",
}


def build_invite_sms(school_name: str, language: Language, code: str, link: str) -> str:
    return convert_to_gsm(_TEMPLATES[language].format(school=school_name, code=code, link=link))
