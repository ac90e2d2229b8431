from walkie.context import AppContext


async def retry_mail(context: AppContext) -> None:
    context.mailer.outbox.start_delivery()


async def retry_pushes(context: AppContext) -> None:
    context.push_delivery.start_delivery()
