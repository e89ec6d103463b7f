from celery.schedules import crontab

from gatebook.config import Settings
from gatebook.jobs.tasks import create_celery_app


def test_backup_and_pruning_run_nightly_at_configured_hour(data_directory):
    settings = Settings(
        data_directory=data_directory, redis_url="redis://127.0.0.1:1", job_hour_utc=2
    )

    entries = create_celery_app(settings).conf.beat_schedule.values()

    assert {entry["task"]: entry["schedule"] for entry in entries} == {
        "gatebook.create_backup": crontab(minute=0, hour=2),
        "gatebook.prune_images": crontab(minute=30, hour=2),
    }


def test_run_worker_requires_redis_url(run_command):
    result = run_command("run-worker")

    assert (result.exit_code, "GATEBOOK_REDIS_URL" in result.stderr) == (1, True)
