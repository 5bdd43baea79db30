import type { Request, Response, Router } from 'express';
import type { Stack } from '../stack/stack';
import type { Html } from './html';

/** Something that the desk serves. Its routes are mounted at the desk's root, and parse their own bodies. */
export interface StandIn {
  routes: Router;
  /** Its card on the desk's page. */
  panel?: { title: string; render(): Html };
  stop?(): unknown;
}

export type MakeStandIn = (stack: Stack) => StandIn | Promise<StandIn>;

/** Sends a browser back to the desk, and answers a script with JSON. */
export function done(request: Request, response: Response, result: unknown = null) {
  if (request.is('urlencoded')) response.redirect(303, '/');
  else response.json(result);
}
