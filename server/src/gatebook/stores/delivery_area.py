from math import asin, cos, radians, sin, sqrt

from gatebook.stores.models import StoreRow

EARTH_RADIUS_KM = 6371.0088


def _calculate_distance_km(store: StoreRow, lat: float, lng: float) -> float:
    """Return the great-circle distance from the center of the store's delivery area."""
    haversine = (
        sin(radians(lat - store.latitude) / 2) ** 2
        + cos(radians(store.latitude))
        * cos(radians(lat))
        * sin(radians(lng - store.longitude) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(1.0, haversine)))


def is_outside_delivery_area(store: StoreRow, lat: float | None, lng: float | None) -> bool:
    """Return whether the coordinates are outside the radius. Absent coordinates are not."""
    if lat is None or lng is None:
        return False
    return _calculate_distance_km(store, lat, lng) > store.radius_km
