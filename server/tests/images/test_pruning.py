from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from gatebook.images.models import ImageRow
from gatebook.images.pruning import prune_images
from tests.support.api import get_field_error
from tests.support.data import build_property


def backdate_images(database, days):
    with database.begin_write() as session:
        session.execute(update(ImageRow).values(last_used_at=datetime.now(UTC) - timedelta(days)))


def test_deletes_images_unreferenced_for_a_week(settings, database, manager, list_stored_paths):
    manager.create_image()
    manager.create_image()
    backdate_images(database, days=7.1)

    assert prune_images(settings) == 2
    assert list_stored_paths() == set()


def test_keeps_image_unreferenced_for_less_than_a_week(settings, database, manager):
    manager.create_image()
    backdate_images(database, days=6.9)

    assert prune_images(settings) == 0


def test_keeps_referenced_image(settings, database, manager, list_stored_paths):
    path = manager.create_image()
    manager.create_property(mapImagePath=path)
    backdate_images(database, days=100)

    prune_images(settings)

    assert list_stored_paths() == {path}


def test_week_starts_when_image_is_replaced(settings, database, manager):
    property_id = manager.create_property(mapImagePath=manager.create_image())
    backdate_images(database, days=100)

    manager.put(f"/properties/{property_id}", build_property()).raise_for_status()

    assert prune_images(settings) == 0


def test_week_starts_when_property_is_deleted(settings, database, manager):
    property_id = manager.create_property(mapImagePath=manager.create_image())
    backdate_images(database, days=100)

    manager.delete(f"/properties/{property_id}").raise_for_status()

    assert prune_images(settings) == 0


def test_deletes_image_of_property_deleted_a_week_ago(settings, database, manager):
    manager.delete(f"/properties/{manager.create_property(mapImagePath=manager.create_image())}")
    backdate_images(database, days=7.1)

    assert prune_images(settings) == 1


def test_property_cannot_refer_to_pruned_image(settings, database, manager):
    path = manager.create_image()
    backdate_images(database, days=7.1)
    prune_images(settings)

    response = manager.post("/properties", build_property(mapImagePath=path))

    assert get_field_error(response) == (422, "mapImagePath")
