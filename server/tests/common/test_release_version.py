import json
import tomllib
from pathlib import Path

from portico import __version__

ROOT = Path(__file__).parents[3]


def read_file(path):
    return (ROOT / path).read_text(encoding="utf-8")


def test_wheel_and_app_have_server_version():
    wheel_version = tomllib.loads(read_file("server/pyproject.toml"))["project"]["version"]
    app_version = json.loads(read_file("package.json"))["version"]

    assert wheel_version == app_version == __version__


def test_changelog_describes_server_version():
    """pip does not install a wheel over an installation of the same version."""
    assert f"## {__version__}" in read_file("CHANGELOG.md").splitlines()
