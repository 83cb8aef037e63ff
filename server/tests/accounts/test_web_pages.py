import pytest

from tests.support.images import build_photo_upload

PAGE_PATHS = ["/", "/privacy", "/delete-account"]
PRIVACY_URL = "https://harborpoint.example/legal?page=privacy"


@pytest.mark.parametrize("path", PAGE_PATHS)
async def test_page_escapes_center_details(staff_client, anonymous_client, path):
    await staff_client.patch("/desk/center", json={"name": "Faro <i> & $co", "legalAddress": "<i>Pier 1"})

    response = await anonymous_client.get(path)

    assert "Faro &lt;i&gt; &amp; $co" in response.text
    assert "<i>" not in response.text


async def test_page_embeds_logo(staff_client, anonymous_client):
    await staff_client.put("/desk/center/logo", files=build_photo_upload())

    assert 'src="data:image/jpeg;base64,' in (await anonymous_client.get("/")).text


@pytest.mark.parametrize(
    ("adapter_name", "heading"),
    [("google_verifier", "Google sign-in"), ("payment_gateway", "The card provider")],
)
async def test_privacy_page_names_only_configured_services(anonymous_client, runtime, adapter_name, heading):
    assert heading in (await anonymous_client.get("/privacy")).text

    setattr(runtime.adapters, adapter_name, None)

    assert heading not in (await anonymous_client.get("/privacy")).text


async def test_privacy_page_states_retention(anonymous_client):
    text = " ".join((await anonymous_client.get("/privacy")).text.split())

    assert "A session: 90 days" in text
    assert "waiting mail: 1 hour" in text


async def test_privacy_url_replaces_privacy_page(staff_client, anonymous_client):
    await staff_client.patch("/desk/center", json={"privacyUrl": PRIVACY_URL})

    response = await anonymous_client.get("/privacy")

    assert (response.status_code, response.headers["location"]) == (307, PRIVACY_URL)


async def test_blank_privacy_url_restores_privacy_page(staff_client, anonymous_client):
    await staff_client.patch("/desk/center", json={"privacyUrl": PRIVACY_URL})

    await staff_client.patch("/desk/center", json={"privacyUrl": " "})

    assert (await anonymous_client.get("/privacy")).status_code == 200


async def test_privacy_page_does_not_redirect_to_itself(staff_client, anonymous_client, runtime):
    own_url = runtime.settings.build_url("/privacy/").replace("http:", "https:")
    (await staff_client.patch("/desk/center", json={"privacyUrl": own_url})).raise_for_status()

    assert (await anonymous_client.get("/privacy")).status_code == 200


@pytest.mark.parametrize("url", ["example.com", "http://example.com", "mailto:a@example.com", "https://a b"])
async def test_privacy_url_requires_https(staff_client, url):
    response = await staff_client.patch("/desk/center", json={"privacyUrl": url})

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["privacyUrl"]


async def test_deletion_page_links_to_contact_email(anonymous_client):
    assert (
        'href="mailto:reception@harborpoint.example?' in (await anonymous_client.get("/delete-account")).text
    )
