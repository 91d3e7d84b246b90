import json
from pathlib import Path

import pytest

from doorfolio.phones import normalize_phone

# The app's normalizePhone is tested against the same file.
PHONE_CASES = json.loads((Path(__file__).parent / "fixtures/phone_numbers.json").read_bytes())
NORMALIZED_PHONES = sorted({case["expected"] for case in PHONE_CASES if case["expected"]})


@pytest.mark.parametrize("case", PHONE_CASES, ids=lambda case: case["input"])
def test_normalize_phone_returns_expected_number(case):
    assert normalize_phone(case["input"], case["countryCode"]) == case["expected"]


@pytest.mark.parametrize("phone", NORMALIZED_PHONES)
def test_normalize_phone_keeps_e164_number_of_another_country(phone):
    assert normalize_phone(phone, "DE") == phone
