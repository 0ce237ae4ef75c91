"""The layout of a backup directory."""

import hashlib
from pathlib import Path

from pydantic import ValidationError

from muras.errors import StartupError
from muras.schemas import Schema

MANIFEST_NAME = "manifest.json"
DUMP_NAME = "database.dump"
MEDIA_NAME = "media"


class Manifest(Schema):
    """Written last, so that a directory without it is an interrupted backup."""

    revision: str | None
    sha256_by_path: dict[str, str]


def list_files(directory: Path) -> list[Path]:
    return [path for path in directory.rglob("*") if path.is_file()]


def hash_files(directory: Path) -> dict[str, str]:
    sha256_by_path = {}
    for path in list_files(directory):
        with path.open("rb") as file:
            digest = hashlib.file_digest(file, "sha256")
        sha256_by_path[path.relative_to(directory).as_posix()] = digest.hexdigest()
    return sha256_by_path


def write_manifest(directory: Path, revision: str | None) -> None:
    manifest = Manifest(revision=revision, sha256_by_path=hash_files(directory))
    (directory / MANIFEST_NAME).write_text(manifest.model_dump_json(indent=2), encoding="utf-8")


def verify_backup(directory: Path) -> Manifest:
    """Return the manifest, or raise `StartupError` if a listed file is missing or altered."""
    try:
        manifest = Manifest.model_validate_json((directory / MANIFEST_NAME).read_bytes())
    except (FileNotFoundError, ValidationError):
        message = f"{directory} is not a complete backup: it has no valid {MANIFEST_NAME}"
        raise StartupError(message) from None
    if damaged_files := manifest.sha256_by_path.items() - hash_files(directory).items():
        raise StartupError(
            f"The backup has missing or altered files ({len(damaged_files)}), "
            f"such as {min(damaged_files)[0]}"
        )
    return manifest
