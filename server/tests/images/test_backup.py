from gatebook.backups.create import create_retained_backup
from gatebook.backups.restore import restore_backup
from gatebook.config import Settings
from gatebook.images.storage_factory import create_image_storage
from tests.support.api import unlock_driver, unlock_manager
from tests.support.data import build_image
from tests.support.servers import open_test_client


def upload_image(settings, store, content=None):
    with open_test_client(settings) as client:
        return unlock_manager(client, store).create_image(content)


def test_backup_restores_images_into_new_data_directory(settings, store, tmp_path):
    content = build_image()
    path = upload_image(settings, store, content)
    new_settings = Settings(data_directory=tmp_path / "new")

    restore_backup(new_settings, create_retained_backup(settings))

    with open_test_client(new_settings) as client:
        assert unlock_driver(client, store).get(f"/images/{path}").content == content


def test_restore_leaves_exactly_images_of_backup(settings, store, list_stored_paths):
    path = upload_image(settings, store)
    backup_path = create_retained_backup(settings)
    create_image_storage(settings).delete(path)
    upload_image(settings, store)

    restore_backup(settings, backup_path)

    assert list_stored_paths() == {path}


def test_replaced_data_includes_later_images(settings, store, list_stored_paths):
    backup_path = create_retained_backup(settings)
    later_path = upload_image(settings, store)
    result = restore_backup(settings, backup_path)

    restore_backup(settings, result.replaced_data_path)

    assert list_stored_paths() == {later_path}
