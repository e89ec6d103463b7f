from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.servers import HOST, find_free_port


class SmtpServer:
    """A loopback SMTP server that records messages, after refusing `refusal_count` of them."""

    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.messages = []
        self.refusal_count = 0
        self.controller = Controller(
            self, hostname=HOST, port=self.port, server_hostname="localhost", **controller_options
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
