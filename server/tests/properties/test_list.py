from sqlalchemy import event

from tests.support.api import unlock_manager
from tests.support.data import build_property


def test_empty_store_lists_no_properties(driver):
    assert driver.get("/properties").json() == {"properties": [], "cursor": 0}


def test_since_returns_only_later_changes(manager):
    _unchanged_id, updated_id, deleted_id = (manager.create_property() for _ in range(3))
    cursor = manager.get("/properties").json()["cursor"]

    manager.put(f"/properties/{updated_id}", build_property(name="Renamed"))
    manager.delete(f"/properties/{deleted_id}")
    created_id = manager.create_property()

    changes = {record["id"]: record["deleted"] for record in manager.list_properties(since=cursor)}
    assert changes == {updated_id: False, deleted_id: True, created_id: False}


def test_gate_code_save_changes_no_property(manager, property_id):
    cursor = manager.get("/properties").json()["cursor"]

    manager.save_gate_code(property_id, "#1", 0).raise_for_status()

    assert manager.list_properties(since=cursor) == []


def test_changes_committed_during_list_appear_in_next_list(live_client, context, store):
    manager = unlock_manager(live_client, store)
    deleted_id = manager.create_property()
    created_ids = []

    @event.listens_for(context.database.read_engine, "before_cursor_execute")
    def write_between_cursor_and_rows(_connection, _cursor, statement, *_arguments):
        if "FROM properties" in statement and not created_ids:
            created_ids.append(manager.create_property())
            manager.delete(f"/properties/{deleted_id}")

    first_list = manager.get("/properties").json()
    next_properties = manager.list_properties(since=first_list["cursor"])

    assert [(row["id"], row["deleted"]) for row in first_list["properties"]] == [
        (deleted_id, False)
    ]
    assert {row["id"] for row in next_properties} == {deleted_id, *created_ids}
