import express, { type Response } from 'express';
import { html, postButton } from '../desk/html';
import { done, type MakeStandIn } from '../desk/standIn';
import { wordingAnswer } from './aiWording';
import { reviewAnswer } from './reviewAnswer';

/** `gateway_timeout` is how a test sees the timeout without waiting out the deadline, as `hang` does. */
const FAULTS = {
  hang: 'Hang',
  gateway_timeout: 'Time out at once',
  overloaded: 'Be overloaded',
  truncate: 'Stop halfway',
  refuse: 'Refuse',
  garble: 'Garble',
};
export type AiFault = keyof typeof FAULTS;

interface ChatRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string } };
}

/** By the name of the schema that is asked for. Each works from the request's input alone. */
const ANSWERERS: Record<string, (input: string) => object> = {
  lease_wording: wordingAnswer,
  lease_review: reviewAnswer,
};

const REMEMBERED_INPUTS = 200;

function reply(response: Response, json: string, fault?: AiFault) {
  const complete = (content: string | null, ending = 'stop', refusal: string | null = null) =>
    response.json({ choices: [{ finish_reason: ending, message: { role: 'assistant', content, refusal } }] });
  switch (fault) {
    case 'hang':
      return response.type('json').flushHeaders();
    case 'gateway_timeout':
      return response.sendStatus(504);
    case 'overloaded':
      return response.sendStatus(503);
    case 'truncate':
      return complete(json.slice(0, json.length / 2), 'length');
    case 'refuse':
      return complete(null, 'stop', 'I can’t help with that.');
    case 'garble':
      return complete(`Here you go: ${json}`);
    default:
      return complete(json);
  }
}

/** A chat-completions server at `/ai/v1`. A fault spoils the next request whose input contains its `when`. */
export const ai: MakeStandIn = () => {
  const faults: { fault: AiFault; when?: string }[] = [];
  let inputs: string[] = [];
  return {
    routes: express
      .Router()
      .use('/ai', express.json({ limit: '2mb' }), express.urlencoded())
      .get('/ai/inputs', (_, response) => response.json(inputs))
      .post('/ai/faults', (request, response) => {
        faults.push(request.body as (typeof faults)[number]);
        done(request, response);
      })
      .post('/ai/v1/chat/completions', (request, response) => {
        const { messages, response_format: format } = request.body as ChatRequest;
        const input = messages.find(({ role }) => role === 'user')?.content ?? '';
        const answer = ANSWERERS[format.json_schema.name];
        if (!answer) return response.status(400).json({ error: { message: 'Unknown schema.' } });
        inputs = [...inputs, input].slice(-REMEMBERED_INPUTS);
        const planned = faults.findIndex(({ when = '' }) => input.includes(when));
        const [spoiled] = planned < 0 ? [] : faults.splice(planned, 1);
        return reply(response, JSON.stringify(answer(input)), spoiled?.fault);
      }),
    panel: {
      title: 'AI service',
      render: () =>
        html`<p>
            Rules stand in for a model. Planned faults:
            ${faults.map(({ fault }) => fault).join(', ') || 'none'}.
          </p>
          ${Object.entries(FAULTS).map(([fault, label]) => postButton(label, '/ai/faults', { fault }))}`,
    },
  };
};
