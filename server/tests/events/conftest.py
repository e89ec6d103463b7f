import pytest


@pytest.fixture
def client(live_client):
    """Close codes and size limits need a real server."""
    return live_client
