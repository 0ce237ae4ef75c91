"""A small SMTP server on loopback that keeps the messages it accepts."""

import base64
import re
from contextlib import contextmanager
from email import message_from_bytes, policy
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        if self.server.has_implicit_tls:
            self.start_tls()
        self.reader = self.request.makefile("rb")
        self.send_reply("220 ready")
        while line := self.reader.readline():
            command, _, argument = line.decode().strip().partition(" ")
            self.handle_command(command.upper(), argument)

    def handle_command(self, command, argument):
        if command == "EHLO":
            extension = "STARTTLS" if self.server.tls_context else "HELP"
            self.send_reply(f"250-localhost\r\n250-AUTH PLAIN\r\n250-SMTPUTF8\r\n250 {extension}")
        elif command == "STARTTLS":
            self.send_reply("220 continue")
            self.start_tls()
            self.reader = self.request.makefile("rb")
        elif command == "AUTH":
            self.server.credentials = base64.b64decode(argument.split()[1]).decode().split("\0")[1:]
            self.send_reply("235 accepted")
        elif command == "RCPT":
            self.send_reply("550 refused" if self.server.is_refusing else "250 ok")
        elif command == "DATA":
            self.send_reply("354 continue")
            content = b"".join(iter(self.reader.readline, b".\r\n"))
            self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.send_reply("250 queued")
        else:
            self.send_reply("221 bye" if command == "QUIT" else "250 ok")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


class SmtpServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
        self.credentials = None
        self.is_refusing = False
        self.tls_context = None
        self.has_implicit_tls = False

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


@contextmanager
def run_smtp_server():
    with SmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
