"""The Celery tasks and their schedule."""

from uuid import UUID

from aiosmtplib import SMTPException
from celery import Celery
from celery.schedules import crontab

from gatebook.backups.create import create_retained_backup
from gatebook.config import Settings
from gatebook.errors import OperatorError
from gatebook.images.pruning import prune_images
from gatebook.images.storage import StorageError
from gatebook.jobs.mail import send_access_code_notice

BACKUP_TASK = "gatebook.create_backup"
PRUNE_TASK = "gatebook.prune_images"
ACCESS_CODE_NOTICE_TASK = "gatebook.send_access_code_notice"


def create_celery_app(settings: Settings) -> Celery:
    if settings.redis_url is None:
        raise OperatorError("GATEBOOK_REDIS_URL is required to run the worker")

    app = Celery("gatebook", broker=str(settings.redis_url), set_as_current=False)
    app.conf.update(
        beat_schedule={
            "backup": {"task": BACKUP_TASK, "schedule": crontab(0, settings.job_hour_utc)},
            "prune": {"task": PRUNE_TASK, "schedule": crontab(30, settings.job_hour_utc)},
        },
        beat_schedule_filename=str(settings.data_directory / "celery-schedule"),
        broker_connection_max_retries=None,
        task_acks_late=True,
        task_ignore_result=True,
        timezone="UTC",
        worker_enable_remote_control=False,
    )

    @app.task(name=BACKUP_TASK, shared=False, autoretry_for=(StorageError,))
    def run_backup() -> None:
        create_retained_backup(settings)

    @app.task(name=PRUNE_TASK, shared=False)
    def run_pruning() -> None:
        prune_images(settings)

    # The delay doubles from 2 s to at most 10 minutes, which gives about two hours of retries.
    @app.task(
        name=ACCESS_CODE_NOTICE_TASK,
        shared=False,
        autoretry_for=(SMTPException, OSError),
        max_retries=20,
        retry_backoff=2,
        retry_backoff_max=600,
        retry_jitter=False,
    )
    def run_access_code_notice(store_id: str) -> None:
        send_access_code_notice(settings, UUID(store_id))

    return app


def run_worker(settings: Settings) -> None:
    """Run one worker process and the scheduler until SIGINT or SIGTERM."""
    create_celery_app(settings).worker_main(
        [
            "worker",
            "--beat",
            "--concurrency=1",
            "--loglevel=INFO",
            "--without-mingle",
            "--without-gossip",
        ]
    )
