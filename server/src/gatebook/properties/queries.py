from uuid import UUID

from sqlalchemy.orm import Session

from gatebook.errors import ApiError, ErrorCode
from gatebook.properties.models import PropertyRow
from gatebook.stores.models import StoreRow


def get_active_property(session: Session, store: StoreRow, property_id: UUID) -> PropertyRow:
    """Return the property. An unknown, a deleted and another store's id give the same error."""
    row = session.get(PropertyRow, property_id)
    if row is None or row.store_id != store.id or row.deleted:
        raise ApiError(ErrorCode.NOT_FOUND, f"No property has the id {property_id}")
    return row
