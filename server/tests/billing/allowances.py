def get_entitlement(user, time_zone="UTC"):
    return (
        user.client.get("/entitlement", headers={"Time-Zone": time_zone}).raise_for_status().json()
    )


def get_allowance(user, resource, time_zone="UTC"):
    allowances = get_entitlement(user, time_zone)["allowances"]
    return next(allowance for allowance in allowances if allowance["resource"] == resource)


def get_remaining(user, resource, time_zone="UTC"):
    return get_allowance(user, resource, time_zone)["remaining"]
