"""The files under MEDIA_DIRECTORY."""

import asyncio
import errno
import os
from collections.abc import AsyncIterator, Mapping
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os

from muras.errors import ApplicationError, ErrorCode
from muras.media.models import MediaSize

CHUNK_BYTES = 128 * 1024
TEMPORARY_SUFFIX = ".tmp"


def get_key_directory(media_directory: Path, key: str) -> Path:
    # The two-character prefix spreads the files over 256 directories.
    return media_directory / key[:2]


def get_file_path(media_directory: Path, key: str, size: MediaSize) -> Path:
    return get_key_directory(media_directory, key) / f"{key}-{size}.jpg"


async def stream_file(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk


async def write_files(media_directory: Path, key: str, contents: Mapping[MediaSize, bytes]) -> None:
    """Write every size of `key`, or none."""
    try:
        for size, content in contents.items():
            await write_file_atomically(get_file_path(media_directory, key, size), content)
        # A renamed file survives a power failure only once its directories are synced too.
        for directory in (get_key_directory(media_directory, key), media_directory):
            await asyncio.to_thread(sync_directory, directory)
    except OSError as error:
        await delete_files(media_directory, key)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise ApplicationError(ErrorCode.STORAGE_FULL, "The media disk is full") from error
        raise


async def write_file_atomically(path: Path, content: bytes) -> None:
    temporary_path = path.with_suffix(TEMPORARY_SUFFIX)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await delete_file(temporary_path)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def delete_files(media_directory: Path, key: str) -> None:
    for size in MediaSize:
        path = get_file_path(media_directory, key, size)
        await delete_file(path)
        await delete_file(path.with_suffix(TEMPORARY_SUFFIX))


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
