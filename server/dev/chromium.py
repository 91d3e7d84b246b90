"""Finds the system's Chromium, for the browser tests and the page benchmark."""

import shutil

EXECUTABLE_NAMES = ("chromium", "chromium-browser", "google-chrome", "chrome")
# Every page is served from the loopback address, so no host name may resolve.
HOST_RESOLVER_RULES = "MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"


def find_chromium() -> str:
    for name in EXECUTABLE_NAMES:
        if path := shutil.which(name):
            return path
    raise FileNotFoundError(f"Chromium is not on PATH (looked for {', '.join(EXECUTABLE_NAMES)})")
