"""Calls to the product routes."""

SAMPLE_SERUM = "Sample Lab Clear Pore Serum"


def build_headers(idempotency_key):
    return {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}


def post_report(user, *, photo=None, idempotency_key=None, **fields):
    return user.client.post(
        "/product-reports",
        data=fields,
        files=None if photo is None else {"photo": ("label.jpg", photo, "image/jpeg")},
        headers=build_headers(idempotency_key),
    )


def get_report(user, report):
    return user.client.get(f"/product-reports/{report['id']}").raise_for_status().json()


def check_product(user, **inputs):
    """Create a report and return its JSON after its job has run."""
    return get_report(user, post_report(user, **inputs).raise_for_status().json())


def list_reports(user, **parameters):
    return user.client.get("/product-reports", params=parameters).raise_for_status().json()


def post_refresh(user, report, idempotency_key=None):
    path = f"/product-reports/{report['id']}/refresh"
    return user.client.post(path, headers=build_headers(idempotency_key))


def put_ingredients(user, report, text, **confirmations):
    path = f"/product-reports/{report['id']}/ingredients"
    return user.client.put(path, json={"ingredientsText": text, **confirmations})


def put_identity(user, report, name, brand=None):
    path = f"/product-reports/{report['id']}/identity"
    return user.client.put(path, json={"productName": name, "brand": brand})
