import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import type { SyncRequest, SyncResponse } from '@stuti/types';
import type { UserDataApi } from '@/services/api/user-data-api';

export const REQUEST_TIMEOUT_MS = 12_000;

interface Exchange {
  request: SyncRequest;
  sentAt: number;
  response?: SyncResponse;
  resolve(response: SyncResponse): void;
  reject(error: Error): void;
}

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value));

/** Holds every request and response until the schedule delivers, drops or repeats it. */
export class SimulatedNetwork {
  openExchanges: Exchange[] = [];
  readonly sentRequests: SyncRequest[] = [];

  constructor(private readonly server: Pick<UserDataApi, 'sync'>) {}

  sync(request: SyncRequest) {
    if (request.edits.length > 0) this.sentRequests.push(cloneAsJson(request));
    return new Promise<SyncResponse>((resolve, reject) => {
      this.openExchanges.push({
        request: cloneAsJson(request),
        sentAt: Date.now(),
        resolve,
        reject,
      });
    });
  }

  /** Delivers the request to the server or, if that is done, the response to the device. */
  async advanceExchange(exchange: Exchange) {
    if (exchange.response) this.closeExchange(exchange).resolve(exchange.response);
    else exchange.response = cloneAsJson(await this.server.sync(exchange.request));
  }

  dropExchange(exchange: Exchange) {
    this.closeExchange(exchange).reject(new Error('Network request failed.'));
  }

  /** A late copy of a request, or a request that its sender already gave up on. */
  async replayRequest(request: SyncRequest) {
    await this.server.sync(request);
  }

  dropTimedOutExchanges() {
    for (const exchange of this.openExchanges) {
      if (Date.now() - exchange.sentAt > REQUEST_TIMEOUT_MS) this.dropExchange(exchange);
    }
  }

  async deliverAll() {
    await flushMicrotasks();
    while (this.openExchanges.length > 0) {
      await this.advanceExchange(this.openExchanges[0]);
      await flushMicrotasks();
    }
  }

  private closeExchange(exchange: Exchange) {
    this.openExchanges = this.openExchanges.filter((candidate) => candidate !== exchange);
    return exchange;
  }
}
