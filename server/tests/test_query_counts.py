import asyncio

from sqlalchemy import Engine, event

from tests.support.database import delete_all_rows
from tests.support.large_team import LargeTeam, list_successful_rows


async def count_queries(scene, row):
    statements = []

    def record_statement(connection, cursor, statement, *other_arguments):
        # Uvicorn's task for the request. Other tasks deliver pushes at times of their own.
        if asyncio.current_task().get_coro().__name__ == "run_asgi":
            statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        (await scene.send_request(row)).raise_for_status()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


async def count_queries_by_route(server, member_count):
    await delete_all_rows(server.settings.database_url)
    team = LargeTeam(server, member_count)
    await team.populate()
    query_counts = {}
    for row in list_successful_rows():
        scene = await team.create_scene(row)
        await team.add_history(
            user_ids=[scene.actor.id, scene.target.id],
            channel_ids=[scene.team.channel_id],
            interval_s=360_000 // member_count,
        )
        query_counts[row.route] = await count_queries(scene, row)
    return query_counts


async def test_query_count_of_every_route_is_independent_of_the_organisation_size(server):
    small_team_counts = await count_queries_by_route(server, member_count=50)

    assert await count_queries_by_route(server, member_count=500) == small_team_counts
    assert small_team_counts["GET /orgs/{org_id}/members"] > 0
