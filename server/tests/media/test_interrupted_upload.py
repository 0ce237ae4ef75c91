import asyncio

import pytest

from muras.media import service
from muras.media.storage import write_files
from muras.worker import finish_pending_work, run_job
from tests.factories.media import build_jpeg, post_image


@pytest.fixture
def list_suffixes(settings, monkeypatch, tmp_path):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return lambda: [path.suffix for path in tmp_path.rglob("*.*")]


def test_worker_removes_the_files_of_an_upload_that_never_committed(
    client, settings, visitor_headers, monkeypatch, list_suffixes
):
    async def write_and_crash(media_directory, key, renditions):
        await write_files(media_directory, key, renditions)
        (media_directory / key[:2] / f"{key}-full.tmp").touch()
        raise RuntimeError

    monkeypatch.setattr(service, "write_files", write_and_crash)
    post_image(client, visitor_headers, build_jpeg())
    assert sorted(list_suffixes()) == [".jpg", ".jpg", ".jpg", ".tmp"]

    asyncio.run(run_job(finish_pending_work, settings))

    assert list_suffixes() == []


def test_worker_keeps_the_files_of_an_upload_in_progress(
    client, settings, visitor_headers, monkeypatch, list_suffixes
):
    async def write_and_run_worker(media_directory, key, renditions):
        await write_files(media_directory, key, renditions)
        await asyncio.to_thread(asyncio.run, run_job(finish_pending_work, settings))

    monkeypatch.setattr(service, "write_files", write_and_run_worker)

    assert post_image(client, visitor_headers, build_jpeg()).status_code == 201
    assert list_suffixes() == [".jpg", ".jpg", ".jpg"]
