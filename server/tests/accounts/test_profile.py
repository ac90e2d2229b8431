import pytest


async def test_profile_is_normalised_and_saved(team):
    await team.member.put("/me", json={"displayName": "  Jose\u0301 \t Luis ", "callsign": " van7 "})

    user = (await team.member.get("/me")).json()
    assert (user["displayName"], user["callsign"]) == ("Jos\u00e9 Luis", "VAN7")


@pytest.mark.parametrize("name", ["李明", "نور الدين", "𠮷" * 40, "<b>O'Neil</b>"])
async def test_name_takes_any_script_and_counts_code_points(team, name):
    assert (await team.member.put("/me", json={"displayName": name})).json()["displayName"] == name


async def test_blank_callsign_clears_it(team):
    await team.member.put("/me", json={"displayName": "Max", "callsign": "A1"})

    response = await team.member.put("/me", json={"displayName": "Max", "callsign": " "})

    assert response.json()["callsign"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " A "),
        ("displayName", "a" * 41),
        ("displayName", "\u200b\u200b\u200b"),
        ("displayName", "nul\x00byte"),
        ("displayName", None),
        ("callsign", "A" * 13),
        ("callsign", "VAN#7"),
    ],
)
async def test_invalid_value_is_reported_on_its_field(team, field, value):
    response = await team.member.put("/me", json={"displayName": "Max", field: value})

    assert (response.status_code, [item["field"] for item in response.json()["fields"]]) == (422, [field])


async def test_language_is_saved(team):
    await team.member.put("/me/language", json={"language": "pt-BR"})

    assert (await team.member.get("/me")).json()["language"] == "pt-BR"


async def test_colleagues_are_told_to_fetch_a_changed_profile(team, sockets):
    other_member = await sockets.connect(team.owner, team.org_id)

    await team.member.put("/me", json={"displayName": "New Name"})

    assert [event["resource"] for event in await other_member.drain("resource.changed")] == ["members"]
