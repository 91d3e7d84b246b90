import { EventEmitter, once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { ErrorResponse } from '../../services/api/generated';

export interface ServerRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer<ArrayBuffer>;
}

export interface Reply {
  status: number;
  /** A string is sent as HTML, and anything else as JSON. */
  body?: unknown;
}

interface FaultSwitches {
  /** Closes the connection without handling the request. */
  isOffline?: boolean;
  /** Answers with this, such as a 4xx or a 5xx, without handling the request. */
  reply?: Reply;
  /** Handles the request, and answers only after this promise has resolved. */
  delay?: Promise<unknown>;
  /** Handles the request, and closes the connection without answering. */
  isResponseLost?: boolean;
  /** Limits the switches to some requests. */
  matches?: (request: ServerRequest) => boolean;
}

interface Exchange {
  request: ServerRequest;
  reply: Reply;
  isDelivered: boolean;
}

export function buildErrorReply(status: number, code: string, message = code): Reply {
  return { status, body: { code, message, fieldErrors: {} } satisfies ErrorResponse };
}

/** Serves `handleRequest` on a free loopback port, behind switches that simulate failures. */
export class FaultServer {
  url = '';
  switches: FaultSwitches = {};
  /** Every request that got a reply, oldest first. */
  exchanges: Exchange[] = [];

  private readonly events = new EventEmitter();
  private readonly httpServer = createServer((message, response) => {
    this.answerRequest(message).then(
      (reply) => sendReply(response, reply),
      (error: Error) => response.destroy(error)
    );
  });

  constructor(private readonly handleRequest: (request: ServerRequest) => Reply | Promise<Reply>) {}

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    // address() is a string only for a pipe, and null only before 'listening'.
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  /** Resolves when the next request starts to wait for the `delay` switch. */
  async waitForDelayedRequest(): Promise<void> {
    await once(this.events, 'delay');
  }

  /** Resolves to null if the client must get no answer. */
  private async answerRequest(message: IncomingMessage): Promise<Reply | null> {
    const { method = 'GET', url = '/', headers } = message;
    const request = { method, url: new URL(url, this.url), headers, body: await buffer(message) };
    const switches = (this.switches.matches?.(request) ?? true) ? this.switches : {};
    if (switches.isOffline) {
      return null;
    }
    const reply = switches.reply ?? (await this.handleRequest(request));
    this.exchanges.push({ request, reply, isDelivered: !switches.isResponseLost });
    if (switches.delay) {
      this.events.emit('delay');
      await switches.delay;
    }
    return switches.isResponseLost ? null : reply;
  }
}

function sendReply(response: ServerResponse, reply: Reply | null): void {
  if (!reply) {
    response.destroy();
  } else if (typeof reply.body === 'string') {
    response.writeHead(reply.status, { 'Content-Type': 'text/html' }).end(reply.body);
  } else {
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  }
}
