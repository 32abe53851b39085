from contextlib import nullcontext

import schemathesis
from hypothesis import HealthCheck, settings

from stipple.app import create_api

schema = schemathesis.openapi.from_dict(create_api().openapi())


@schema.parametrize()
@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(case, app, user, owned_ids):
    # Schemathesis would otherwise start and stop the scheduler for each request.
    app.router.lifespan_context = lambda app: nullcontext()
    case.path_parameters = {name: owned_ids[name] for name in case.path_parameters or {}}
    headers = {"Authorization": user.client.headers["Authorization"]}

    response = case.call(app=app, headers=headers)

    assert response.status_code != 500
