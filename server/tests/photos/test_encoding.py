from io import BytesIO
from random import Random

from PIL import Image

from doorfolio.media.keys import VARIANT_WIDTHS, get_preview_key, get_variant_key
from doorfolio.photos.encoding import encode_photo


def get_variant(photo, width):
    return photo.content_by_key[get_variant_key(photo.storage_key, width)]


def get_preview(photo):
    return photo.content_by_key[get_preview_key(photo.storage_key)]


def list_variant_sizes(photo):
    return [Image.open(BytesIO(get_variant(photo, width))).size for width in VARIANT_WIDTHS]


def create_noise(size):
    """Return an image that is harder to compress than any photograph."""
    return Image.frombytes("RGB", size, Random(0).randbytes(size[0] * size[1] * 3))


def test_variants_keep_the_aspect_ratio():
    photo = encode_photo(Image.new("RGB", (1600, 1200)))

    assert list_variant_sizes(photo) == [(480, 360), (768, 576), (960, 720), (1600, 1200)]


def test_variants_are_never_enlarged():
    photo = encode_photo(Image.new("RGB", (600, 800)))

    assert list_variant_sizes(photo) == [(480, 640), (600, 800), (600, 800), (600, 800)]


def test_preview_of_a_portrait_photo_is_a_landscape_jpeg():
    photo = encode_photo(Image.new("RGB", (1200, 1600)))

    preview = Image.open(BytesIO(get_preview(photo)))

    assert (preview.format, preview.size) == ("JPEG", (1200, 630))


def test_preview_of_a_detailed_photo_fits_the_whatsapp_limit():
    photo = encode_photo(create_noise((1200, 630)))

    assert len(get_preview(photo)) < 300_000


def test_phone_variant_of_a_detailed_photo_fits_its_share_of_the_page():
    background = Image.new("RGB", (768, 576), "green")
    foliage = Image.blend(background, create_noise((320, 240)).resize(background.size), 0.16)

    photo = encode_photo(foliage)

    assert len(get_variant(photo, 768)) < 60_000
