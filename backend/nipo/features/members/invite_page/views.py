import secrets

from apiflask import APIBlueprint
from flask import Response, make_response, render_template, request

from nipo.features.members.invite_page.rules import PAGE_TEXTS
from nipo.features.members.invites.rules import INVITE_CODE_LENGTH
from nipo.settings import get_settings

blueprint = APIBlueprint("invite_page", __name__, template_folder="templates", enable_openapi=False)


@blueprint.get("/join")
def get_invite_page() -> Response:
    """The code is in the URL's fragment, which only the page's script reads."""
    preferred_language = request.accept_languages.best_match(PAGE_TEXTS)
    languages = sorted(PAGE_TEXTS, key=lambda language: language != preferred_language)
    nonce = secrets.token_urlsafe()
    response = make_response(
        render_template(
            "join.html",
            languages=languages,
            texts=PAGE_TEXTS,
            code_length=INVITE_CODE_LENGTH,
            download_url=get_settings().app_download_url,
            nonce=nonce,
        )
    )
    response.headers["Content-Security-Policy"] = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; "
        "frame-ancestors 'none'"
    )
    return response
