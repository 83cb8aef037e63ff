from pathlib import Path

import pytest
from PIL import ExifTags, Image

from portico.models.photo import Photo
from tests.support.images import build_image, build_photo_upload, fetch_image
from tests.support.inbox import log_mail

HEIC_CONTENT = (Path(__file__).parent / "fixtures" / "red.heic").read_bytes()


async def upload_photo(staff_client, mail_path, content=None):
    return (await staff_client.put(f"/desk{mail_path}/photo", files=build_photo_upload(content))).json()


async def test_photo_is_served_upright_without_exif(member_client, staff_client, mail_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (40.0, 42.0, 0.0),
    }

    notice = await upload_photo(staff_client, mail_path, build_image(size=(400, 300), exif=exif))

    image = await fetch_image(member_client, notice["photoUrl"])
    assert image.size == (300, 400)
    assert "exif" not in image.info


async def test_heic_labeled_as_jpeg_is_stored_as_jpeg(member_client, staff_client, mail_path):
    notice = await upload_photo(staff_client, mail_path, HEIC_CONTENT)

    image = await fetch_image(member_client, notice["photoUrl"])
    assert (image.format, image.size) == ("JPEG", (96, 64))
    assert image.getpixel((48, 32)) == pytest.approx((208, 32, 32), abs=20)


@pytest.mark.parametrize(("size", "expected_pixels"), [("full", (1600, 800)), ("thumbnail", (360, 180))])
async def test_photo_is_scaled_down(member_client, staff_client, mail_path, size, expected_pixels):
    notice = await upload_photo(staff_client, mail_path, build_image(size=(2000, 1000)))

    assert (await fetch_image(member_client, notice["photoUrl"], size=size)).size == expected_pixels


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
async def test_transparent_pixels_become_white(member_client, staff_client, mail_path, image_format):
    notice = await upload_photo(staff_client, mail_path, build_image(image_format, mode="RGBA"))

    assert (await fetch_image(member_client, notice["photoUrl"])).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", build_image()[:700], HEIC_CONTENT[:-30]],
    ids=["pdf", "truncated JPEG", "truncated HEIC"],
)
async def test_undecodable_file_keeps_previous_photo(member_client, staff_client, mail_path, content):
    notice = await upload_photo(staff_client, mail_path)

    error = await upload_photo(staff_client, mail_path, content)

    assert error["code"] == "invalid_photo"
    assert (await member_client.get(notice["photoUrl"])).status_code == 200


async def test_photo_of_15_megabytes_is_accepted(staff_client, mail_path):
    assert (await upload_photo(staff_client, mail_path, build_image().ljust(15_000_000, b"\0")))["photoUrl"]


async def test_megapixel_limit_is_named(staff_client, mail_path):
    error = await upload_photo(staff_client, mail_path, build_image("PNG", size=(10_000, 5001), mode="1"))

    assert error["code"] == "photo_too_large"
    assert "50 megapixels" in error["message"]


async def test_photo_of_another_member_is_not_found(other_client, staff_client, mail_path):
    assert (
        await other_client.get((await upload_photo(staff_client, mail_path))["photoUrl"])
    ).status_code == 404


async def test_photo_is_not_served_under_another_notice(other_client, other_member, staff_client, mail_path):
    photo_url = (await upload_photo(staff_client, mail_path))["photoUrl"].replace(
        mail_path, await log_mail(staff_client, other_member)
    )

    assert (await other_client.get(photo_url)).status_code == 404


async def test_replaced_photo_is_deleted(staff_client, mail_path, factory):
    await upload_photo(staff_client, mail_path)

    notice = await upload_photo(staff_client, mail_path)

    [photo] = await factory.list_records(Photo)
    assert notice["photoUrl"].endswith(str(photo.id))


async def test_staff_delete_photo(staff_client, mail_path, factory):
    response = await staff_client.delete(f"/desk{(await upload_photo(staff_client, mail_path))['photoUrl']}")

    assert response.json()["photoUrl"] is None
    assert await factory.list_records(Photo) == []


async def test_photo_is_deleted_with_its_notice(staff_client, mail_path, factory):
    await upload_photo(staff_client, mail_path)

    await staff_client.delete(f"/desk{mail_path}")

    assert await factory.list_records(Photo) == []
