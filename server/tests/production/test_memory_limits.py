from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import psutil
import pytest
from PIL import Image

from benchmarks.memory import sample_memory
from benchmarks.sample_files import build_largest_png
from tests.support.concurrency import run_concurrently
from tests.support.database import connect_database
from tests.support.photos import encode_image
from tests.support.records import LEAD_FIELDS, build_visit_body

MEGABYTE = 1024 * 1024
MAX_REFUSAL_MEGABYTES = 120
# One decoded image of 50 megapixels takes 200 MB.
MAX_UPLOAD_MEGABYTES = 380
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=part"}
FILE_PART_START = b'--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


@pytest.fixture
def get_memory_growth(server):
    """Return a function that gives the server's peak growth in megabytes during the test."""
    with sample_memory([psutil.Process(server.process_id)]) as megabytes:
        yield lambda: max(megabytes) - megabytes[0]


def stream_file_part(megabytes):
    yield FILE_PART_START
    for _ in range(megabytes):
        yield b" " * MEGABYTE


def build_zip(uncompressed_megabytes):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(uncompressed_megabytes * MEGABYTE))
    return output.getvalue()


@pytest.mark.parametrize(
    ("path", "limit"), [("/leads", "1 MB"), ("/agent/photo", "15 MB"), ("/leads/import", "20 MB")]
)
def test_oversized_body_is_refused_in_bounded_memory(server_client, get_memory_growth, path, limit):
    response = server_client.post(path, content=stream_file_part(200), headers=MULTIPART_HEADERS)

    assert limit in response.json()["message"]
    assert get_memory_growth() < MAX_REFUSAL_MEGABYTES


@pytest.mark.parametrize(
    ("path", "build_file", "limit"),
    [
        (
            "/agent/photo",
            lambda: encode_image(Image.new("1", (12_000, 12_000)), "PNG"),
            "50 megapixels",
        ),
        ("/leads/import", lambda: b"Ana,31988887777\n" * 1_200_000, "20,000 rows"),
        ("/leads/import", lambda: b"Name,Phone\n" * 30 + b"ab," * 6_000_000, "200 columns"),
        ("/leads/import", lambda: b"BEGIN:VCARD\nEND:VCARD\n" * 900_000, "20,000 rows"),
        ("/leads/import", lambda: build_zip(uncompressed_megabytes=200), "20,000 rows"),
    ],
    ids=["pixels", "csv-rows", "csv-columns", "vcards", "xlsx"],
)
def test_oversized_content_is_refused_in_bounded_memory(
    server_client, get_memory_growth, path, build_file, limit
):
    response = server_client.post(path, files={"file": build_file()})

    assert limit in response.json()["fieldErrors"]["file"]
    assert get_memory_growth() < MAX_REFUSAL_MEGABYTES


def test_oversized_notes_are_refused_in_bounded_memory(server_client, get_memory_growth):
    response = server_client.post("/leads", json=LEAD_FIELDS | {"notes": "a" * 1_000_000})

    assert "notes" in response.json()["fieldErrors"]
    assert get_memory_growth() < MAX_REFUSAL_MEGABYTES


@pytest.mark.parametrize(
    ("path", "build_body"), [("/leads", lambda _: LEAD_FIELDS), ("/visits", build_visit_body)]
)
def test_record_past_the_cap_is_refused_in_bounded_memory(
    server, server_client, get_memory_growth, path, build_body
):
    with connect_database(server.database_url) as database:
        database.execute("UPDATE agents SET lead_count = 50000, visit_count = 50000")

    response = server_client.post(path, json=build_body(server_client))

    assert "50,000" in response.json()["message"]
    assert get_memory_growth() < MAX_REFUSAL_MEGABYTES


def test_parallel_uploads_hold_one_full_size_image(server_client, get_memory_growth):
    files = {"file": build_largest_png()}

    responses = run_concurrently(lambda _: server_client.post("/agent/photo", files=files), 3)

    assert {response.status_code for response in responses} == {200}
    assert get_memory_growth() < MAX_UPLOAD_MEGABYTES
