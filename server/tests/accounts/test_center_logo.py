import pytest

from portico.models.photo import Photo
from tests.support.files import download_pdf, read_pdf_pages
from tests.support.images import build_image, build_photo_upload, fetch_image, upload_photo
from tests.support.invoicing import post_invoice
from tests.support.responses import get_error

TRANSPARENT_IMAGES = {
    "RGBA": build_image("PNG", mode="RGBA"),
    "grayscale": build_image("PNG", mode="LA"),
    "palette": build_image("PNG", mode="P", transparency=0),
    "color key": build_image("PNG", transparency=(0, 0, 0)),
    "WebP": build_image("WEBP", mode="RGBA"),
}


def upload_logo(staff_client, content=None):
    return staff_client.put("/desk/center/logo", files=build_photo_upload(content))


async def list_invoice_images(staff_client, member):
    [page] = read_pdf_pages(await download_pdf(staff_client, await post_invoice(staff_client, member)))
    return [file.image for file in page.images]


async def test_member_gets_uploaded_logo(staff_client, member_client):
    center = (await upload_logo(staff_client)).json()

    assert (await member_client.get("/center")).json() == center
    assert (await fetch_image(member_client, center["logoUrl"])).size == (400, 300)


async def test_removal_leaves_no_photo(staff_client, factory):
    await upload_logo(staff_client)
    await upload_logo(staff_client)

    center = (await staff_client.delete("/desk/center/logo")).json()

    assert center["logoUrl"] is None
    assert await factory.list_records(Photo) == []


async def test_invalid_file_keeps_logo(staff_client):
    center = (await upload_logo(staff_client)).json()

    response = await upload_logo(staff_client, b"<svg/>")

    assert get_error(response) == (422, "invalid_photo")
    assert (await staff_client.get("/center")).json() == center


async def test_logo_route_serves_no_other_photo(member_client):
    photo_id = (await upload_photo(member_client)).json()["photoUrl"].rpartition("/")[2]

    assert (await member_client.get(f"/center/logos/{photo_id}")).status_code == 404


@pytest.mark.parametrize("content", TRANSPARENT_IMAGES.values(), ids=TRANSPARENT_IMAGES)
async def test_transparency_is_white_in_pdf(staff_client, member, content):
    await upload_logo(staff_client, content)

    [logo] = await list_invoice_images(staff_client, member)

    assert logo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("size", [(1, 3300), (3300, 1)], ids=str)
async def test_narrow_logo_fits_first_page(staff_client, member, size):
    await upload_logo(staff_client, build_image("PNG", size=size))

    assert len(await list_invoice_images(staff_client, member)) == 1
