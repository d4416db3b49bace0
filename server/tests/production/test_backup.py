"""Runs the manual's backup and restore commands while the server is in use."""

import asyncio
import os
import shutil
from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi import FastAPI
from httpx import AsyncClient

from app.models.job import Job
from app.storage.deletion import retry_file_deletions
from dev.databases import create_temporary_database
from tests.attachments.factories import list_files, upload_attachment
from tests.migrations.release_1_0 import query_rows
from tests.support.documentation import read_code_block

# Pauses the backup between the dump and the copy of the files, until it reads a line.
PAUSING_PG_DUMP = f'#!/bin/sh\n{shutil.which("pg_dump")} "$@" && echo dumped && read -r line\n'


async def start_documented_commands(
    keyword: str, working_directory: Path, **environment: str
) -> asyncio.subprocess.Process:
    return await asyncio.create_subprocess_exec(
        *["sh", "-ec", read_code_block("operations.md", keyword)],
        cwd=working_directory,
        env=os.environ | environment,
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
    )


@pytest.fixture
def empty_database_url() -> Iterator[str]:
    with create_temporary_database("benestare_test", revision=None) as database_url:
        yield database_url


@pytest.fixture
async def backup_directory(
    provider_client: AsyncClient, job: Job, database_url: str, media_directory: Path, tmp_path: Path
) -> Path:
    """Holds a backup during which the only attachment was deleted."""
    attachment_id = await upload_attachment(provider_client, job)
    (tmp_path / "pg_dump").write_text(PAUSING_PG_DUMP)
    (tmp_path / "pg_dump").chmod(0o700)
    backup = await start_documented_commands(
        "pg_dump",
        tmp_path,
        PATH=f"{tmp_path}:{os.environ['PATH']}",
        DATABASE_URL=database_url,
        MEDIA_DIRECTORY=str(media_directory),
    )
    await backup.stdout.readuntil(b"dumped")
    (await provider_client.delete(f"/attachments/{attachment_id}")).raise_for_status()
    await backup.communicate(b"\n")
    assert backup.returncode == 0
    return tmp_path


async def test_restore_has_the_files_of_an_attachment_deleted_during_the_backup(
    backup_directory: Path, empty_database_url: str
) -> None:
    restored_directory = backup_directory / "restored"

    restore = await start_documented_commands(
        "pg_restore",
        backup_directory,
        DATABASE_URL=empty_database_url,
        MEDIA_DIRECTORY=str(restored_directory),
    )

    assert await restore.wait() == 0
    [attachment] = query_rows(empty_database_url, "TABLE attachment")
    assert {path.name for path in list_files(restored_directory)} == {
        f"{attachment['object_key']}.content",
        f"{attachment['object_key']}.thumbnail",
    }


@pytest.mark.usefixtures("backup_directory")
async def test_deletion_completes_after_the_backup(app: FastAPI, media_directory: Path) -> None:
    await retry_file_deletions(app.state.session_factory, app.state.file_storage)

    assert list_files(media_directory) == []


async def test_backup_without_the_media_volume_fails_and_writes_nothing(
    database_url: str, tmp_path: Path
) -> None:
    backup = await start_documented_commands(
        "pg_dump", tmp_path, DATABASE_URL=database_url, MEDIA_DIRECTORY=str(tmp_path)
    )

    assert await backup.wait() != 0
    assert await asyncio.to_thread(os.listdir, tmp_path) == []
