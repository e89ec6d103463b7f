"""Runs `gatebook run-worker` on the Redis at GATEBOOK_TEST_REDIS_URL, which must be disposable."""

import os
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from gatebook.config import Settings
from gatebook.images.models import ImageRow
from gatebook.jobs.tasks import create_celery_app
from tests.support.servers import HOST, TIMEOUT_SECONDS, start_command, wait_until

REDIS_URL = os.environ.get("GATEBOOK_TEST_REDIS_URL")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="GATEBOOK_TEST_REDIS_URL is not set")


@pytest.fixture
def settings(data_directory):
    return Settings(data_directory=data_directory, redis_url=REDIS_URL)


@pytest.fixture
def worker(settings, smtp_server, tmp_path):
    env = {
        "GATEBOOK_REDIS_URL": REDIS_URL,
        "GATEBOOK_SMTP_HOST": HOST,
        "GATEBOOK_SMTP_PORT": str(smtp_server.port),
        "GATEBOOK_SMTP_SECURITY": "none",
        "GATEBOOK_MAIL_SENDER": "gatebook@example.com",
    }
    log_path = tmp_path / "worker.log"
    with start_command(settings, ["run-worker"], log_path, env=env) as process:
        wait_until(lambda: all(text in log_path.read_text() for text in (" ready.", "beat: Start")))
        yield process


def publish_scheduled_task(settings, entry_name):
    with create_celery_app(settings) as app:
        app.send_task(app.conf.beat_schedule[entry_name]["task"])


def test_replacement_mails_notice_without_any_code(worker, smtp_server, manager, store):
    manager.replace_access_code("REPLACED1").raise_for_status()

    wait_until(lambda: smtp_server.messages)

    (message,) = smtp_server.messages
    text = f"{message}{message.get_content()}"
    assert message["To"] == "owner@example.com"
    assert not any(code in text for code in ("REPLACED1", store.access_code, store.manager_code))


def test_notice_is_retried_after_smtp_failure(worker, smtp_server, manager):
    smtp_server.refusal_count = 1

    manager.replace_access_code("REPLACED1").raise_for_status()

    wait_until(lambda: smtp_server.messages)
    assert smtp_server.refusal_count == 0


def test_backup_task_writes_backup(worker, settings):
    publish_scheduled_task(settings, "backup")

    wait_until(lambda: list(settings.effective_backup_directory.glob("gatebook-*.zip")))


def test_prune_task_deletes_expired_image(worker, settings, database, manager):
    image_file = settings.image_directory / manager.create_image()
    with database.begin_write() as session:
        session.execute(update(ImageRow).values(last_used_at=datetime.now(UTC) - timedelta(8)))

    publish_scheduled_task(settings, "prune")

    wait_until(lambda: not image_file.exists())


def test_worker_exits_cleanly_on_sigterm(worker):
    worker.terminate()

    assert worker.wait(TIMEOUT_SECONDS) == 0
