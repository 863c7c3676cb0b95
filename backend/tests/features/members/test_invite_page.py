import pytest


@pytest.mark.parametrize(
    ("header", "expected"), [("en-KE,en;q=0.9", "en"), ("fr-SN", "fr"), ("wo", "fr")]
)
def test_page_lists_the_browsers_language_first(anonymous_client, header, expected):
    page = anonymous_client.get("/join", headers={"Accept-Language": header}).text

    assert f'<html lang="{expected}">' in page
    assert "Open in Nipo" in page
    assert "Ouvrir dans Nipo" in page


def test_page_offers_the_download_only_when_it_is_configured(app, anonymous_client, monkeypatch):
    assert "Download Nipo" not in anonymous_client.get("/join").text

    monkeypatch.setattr(app.extensions["settings"], "app_download_url", "https://example.org/?a&b")

    assert 'href="https://example.org/?a&amp;b"' in anonymous_client.get("/join").text
