import type { PushSender } from '@/functions/src/services/push';

/** Hands pushes to the recorder at `address`. */
export function deskPush(address: string): PushSender {
  async function post<Answer>(path: string, body: unknown) {
    const response = await fetch(address + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The push recorder answered ${response.status}.`);
    return (await response.json()) as Answer;
  }
  return {
    send: (push) => post('/', push),
    ticketsForGoneDevices: (ticketIds) => post('/receipts', ticketIds),
  };
}
