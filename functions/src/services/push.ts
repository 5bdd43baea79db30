export interface Push {
  token: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export type PushOutcome = { status: 'accepted'; ticketId: string } | { status: 'device_gone' };

export interface PushSender {
  /** Throws when the push was not taken and may be tried again. */
  send(push: Push): Promise<PushOutcome>;
  /** Which of these accepted pushes turned out to have no device to go to. */
  ticketsForGoneDevices(ticketIds: string[]): Promise<string[]>;
}
