import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from doorfolio.photos.decoding import InvalidPhotoError, decode_photo
from tests.support.photos import create_jpeg, encode_image

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def decode_content(content):
    return decode_photo(BytesIO(content))


def get_refusal_message(content):
    with pytest.raises(InvalidPhotoError) as error_info:
        decode_content(content)
    return error_info.value.message


def assert_color(image, expected_color, point=(0, 0)):
    assert image.getpixel(point) == pytest.approx(expected_color, abs=4)


def create_jpeg_with_declared_size(width, height):
    """Return a tiny JPEG whose frame header declares another size."""
    frame_size = struct.pack(">HH", 48, 64)
    return create_jpeg((64, 48)).replace(frame_size, struct.pack(">HH", height, width), 1)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((900, 1800), (800, 1600)), ((8000, 2), (1600, 1))],
)
def test_large_photo_is_reduced_to_1600_pixels(size, expected_size):
    assert decode_content(create_jpeg(size)).size == expected_size


def test_small_photo_is_not_enlarged():
    assert decode_content(create_jpeg((640, 480))).size == (640, 480)


def test_exif_orientation_is_applied():
    sideways_image = Image.new("RGB", (4000, 3000), "black")
    sideways_image.paste("white", (3000, 0, 4000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 8

    image = decode_content(encode_image(sideways_image, exif=exif))

    assert image.size == (1200, 1600)
    assert_color(image, (255, 255, 255), point=(600, 0))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_orientation_gives_the_same_pixels_as_pillow(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(Image.frombytes("RGB", (3, 2), bytes(range(18))), "PNG", exif=exif)
    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert decode_content(content).tobytes() == expected_image.tobytes()


def test_orientation_is_applied_although_another_exif_tag_is_malformed():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    ascii_type = 2
    content = create_jpeg((64, 48), exif=exif).replace(
        struct.pack(">HH", ExifTags.Base.Make, ascii_type),
        struct.pack(">HH", ExifTags.Base.XResolution, ascii_type),
    )

    assert decode_content(content).size == (48, 64)


def test_unreadable_exif_data_is_ignored():
    content = encode_image(Image.new("RGB", (64, 48)), "PNG", exif=b"not EXIF data")

    assert decode_content(content).size == (64, 48)


def test_camera_mpo_file_gives_its_first_picture():
    first_picture, second_picture = (Image.new("RGB", (64, 48), color) for color in ("red", "blue"))
    content = encode_image(first_picture, "MPO", save_all=True, append_images=[second_picture])

    assert_color(decode_content(content), (255, 0, 0))


def test_color_profile_is_converted_to_srgb():
    red_and_blue_swapped = (
        SRGB_PROFILE.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ").replace(b"swap", b"bXYZ")
    )

    image = decode_content(create_jpeg(color=(200, 100, 50), icc_profile=red_and_blue_swapped))

    assert_color(image, (50, 100, 200))


def test_unusable_color_profile_is_ignored():
    image = decode_content(create_jpeg(color="red", icc_profile=b"not a profile"))

    assert_color(image, (255, 0, 0))


@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_color"),
    [
        ("JPEG", "L", 128, (128, 128, 128)),
        ("JPEG", "CMYK", (0, 255, 255, 0), (255, 0, 0)),
        ("PNG", "P", (0, 0, 255), (0, 0, 255)),
        ("PNG", "I;16", 32768, (128, 128, 128)),
    ],
)
def test_other_color_modes_keep_their_color(image_format, mode, color, expected_color):
    content = encode_image(Image.new(mode, (1700, 20), color), image_format)

    assert_color(decode_content(content), expected_color)


def test_transparent_areas_become_white():
    content = encode_image(Image.new("RGBA", (64, 48), (0, 0, 0, 0)), "PNG")

    assert_color(decode_content(content), (255, 255, 255))


@pytest.mark.parametrize("content", [b"", b"Not a photo", b"<svg></svg>"])
def test_file_that_is_no_photo_is_refused(content):
    assert "Use a JPEG or PNG" in get_refusal_message(content)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((200, 200), 50), image_format)

    assert "damaged or incomplete" in get_refusal_message(content[: len(content) // 2])


@pytest.mark.parametrize("size", [(10_000, 5_001), (65_000, 65_000)])
def test_photo_over_50_megapixels_is_refused_from_its_header(size):
    assert "50 megapixels" in get_refusal_message(create_jpeg_with_declared_size(*size))


def test_photo_of_exactly_50_megapixels_is_accepted():
    content = encode_image(Image.new("L", (10_000, 5_000)))

    assert decode_content(content).size == (1600, 800)


def test_png_taller_than_any_jpeg_is_refused():
    content = encode_image(Image.new("L", (1, 65_536)), "PNG")

    assert "Choose another one" in get_refusal_message(content)


def test_large_transparent_png_gets_a_white_background():
    image = decode_content(encode_image(Image.new("RGBA", (4000, 100)), "PNG"))

    assert (image.size, image.getpixel((0, 0))) == ((1600, 40), (255, 255, 255))
