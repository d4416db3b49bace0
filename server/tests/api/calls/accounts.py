from tests.api.call import Call
from tests.api.policies import ANY_USER, ANYONE
from tests.api.scenario import (
    SIGN_IN_CODE,
    SIGN_IN_EMAIL,
)

PROFILE_FIELDS = {"displayName": "Mario", "phoneNumber": "333 123 4567", "language": "it"}

CALLS = [
    Call("check_health", ANYONE),
    Call("send_sign_in_code", ANYONE, body={"email": SIGN_IN_EMAIL, "language": "it"}),
    Call("verify_sign_in_code", ANYONE, body={"email": SIGN_IN_EMAIL, "code": SIGN_IN_CODE}),
    Call("revoke_session", ANY_USER),
    Call("get_profile", ANY_USER),
    Call("update_profile", ANY_USER, body=PROFILE_FIELDS),
    Call("delete_account", ANY_USER),
    Call("register_device", ANY_USER, body={"pushToken": "installation", "platform": "ios"}),
]
