from walkie.context import AppContext


async def retry_mail(context: AppContext) -> None:
    context.mailer.outbox.start_delivery()
