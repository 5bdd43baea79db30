import express from 'express';
import { formatInstant, isCalendarDate } from '@/domain/values/dates';
import { html, postButton } from '../desk/html';
import { done, type MakeStandIn } from '../desk/standIn';
import { movableClock } from '../stack/movableClock';
import type { Stack } from '../stack/stack';

export const runJobOf = ({ functionsUrl }: Stack) => fetch(`${functionsUrl}/runJob`, { method: 'POST' });

/** Moves the date, and runs the scheduled job as the new day would. */
export const calendar: MakeStandIn = (stack) => {
  const clock = movableClock(stack);
  return {
    routes: express
      .Router()
      .get('/clock', (_, response) => response.json(clock.now()))
      .post('/clock', express.urlencoded(), async (request, response) => {
        const { days = '0', date = '' } = request.body as Partial<Record<string, string>>;
        if (isCalendarDate(date)) clock.set(`${date}T18:00:00Z`);
        clock.advanceDays(Number(days));
        await runJobOf(stack);
        done(request, response);
      }),
    panel: {
      title: 'Date',
      render: () =>
        html`<p>It is ${formatInstant(clock.now(), 'UTC')}. Each move also runs the hourly job.</p>
          ${postButton('Run the job', '/clock', { days: 0 })} ${postButton('+1 day', '/clock', { days: 1 })}
          ${postButton('+1 week', '/clock', { days: 7 })} ${postButton('+30 days', '/clock', { days: 30 })}
          <form method="post" action="/clock">
            <input type="date" name="date" aria-label="Date" required min="${clock.now().slice(0, 10)}" />
            <button>Go to date</button>
          </form>`,
    },
  };
};
