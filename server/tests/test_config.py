import pytest

from gatebook.config import load_settings


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"REDIS_URL": "localhost:6379"}, "REDIS_URL"),
        ({"BACKUP_RETENTION_COUNT": "0"}, "BACKUP_RETENTION_COUNT"),
        ({"JOB_HOUR_UTC": "24"}, "JOB_HOUR_UTC"),
        ({"SMTP_PORT": "smtp"}, "SMTP_PORT"),
        ({"SMTP_SECURITY": "ssl"}, "SMTP_SECURITY"),
        ({"SMTP_HOST": "127.0.0.1"}, "MAIL_SENDER"),
        ({"SMTP_PASSWORD": "secret"}, "SMTP_USERNAME"),
        ({"TRUSTED_PROXIES": "*"}, "TRUSTED_PROXIES"),
        ({"TRUSTED_PROXIES": "127.0.0.1,0.0.0.0/0"}, "TRUSTED_PROXIES"),
        ({"S3_BUCKET": "maps"}, "S3_ACCESS_KEY_ID"),
        ({"S3_BUCKET": "maps", "S3_ACCESS_KEY_ID": "dummy"}, "S3_SECRET_ACCESS_KEY"),
        ({"S3_BUCKET": "s3://maps/"}, "S3_BUCKET"),
        ({"S3_REGION": "us east"}, "S3_REGION"),
        ({"S3_SECRET_ACCESS_KEY": "dummy"}, "S3_BUCKET"),
        ({"BACKUP_DIRECTORY": "~no-such-user/backups"}, "BACKUP_DIRECTORY"),
        ({"S3_ENDPOINT_URL": "http://127.0.0.1:1"}, "S3_BUCKET"),
    ],
)
def test_invalid_setting_is_reported_by_name(run_command, monkeypatch, variables, expected_name):
    for name, value in variables.items():
        monkeypatch.setenv(f"GATEBOOK_{name}", value)

    result = run_command("list-stores")

    assert result.exit_code == 1
    assert result.stderr.startswith(f"Error: GATEBOOK_{expected_name}")


def test_settings_error_omits_password(run_command, monkeypatch):
    monkeypatch.setenv("GATEBOOK_REDIS_URL", "http://:topsecret@127.0.0.1")

    result = run_command("list-stores")

    assert (result.exit_code, "topsecret" in result.stderr) == (1, False)


def test_default_data_directory_is_in_home_directory(monkeypatch, tmp_path):
    monkeypatch.setenv("HOME", str(tmp_path))

    assert load_settings().data_directory == tmp_path / ".gatebook"


def test_empty_variable_counts_as_unset(monkeypatch):
    monkeypatch.setenv("GATEBOOK_REDIS_URL", "")

    assert load_settings().redis_url is None
