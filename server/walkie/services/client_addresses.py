from ipaddress import AddressValueError, IPv6Address, IPv6Network

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_address_key(host: str) -> str:
    """Return the key under which rate limits count `host`. One IPv6 subscriber holds a whole /64 network."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(
        address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
