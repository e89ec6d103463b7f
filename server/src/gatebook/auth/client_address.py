import ipaddress


def get_limit_key(client_address: str) -> str:
    """Group IPv6 addresses by /64, since one client can use any address of its network."""
    try:
        address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))
