import express, { type Response } from 'express';

/** `gateway_timeout` is how a test sees the timeout without waiting out the deadline, as `hang` does. */
export type AiFault = 'hang' | 'gateway_timeout' | 'overloaded' | 'truncate' | 'refuse' | 'garble';

interface ChatRequest {
  messages: { role: string; content: string }[];
  response_format: { json_schema: { name: string } };
}

/** By the name of the schema that is asked for. Each works from the request's input alone. */
const ANSWERERS: Record<string, (input: string) => object> = {};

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

/**
 * A chat-completions server. `POST /faults {fault, when}` spoils the next request whose input contains
 * `when`, and `GET /inputs` lists what it has been sent.
 */
export function aiStandIn() {
  const faults: { fault: AiFault; when: string }[] = [];
  let inputs: string[] = [];
  return express()
    .use(express.json({ limit: '2mb' }))
    .get('/inputs', (_request, response) => void response.json(inputs))
    .post('/faults', (request, response) => {
      faults.push(request.body as (typeof faults)[number]);
      response.sendStatus(204);
    })
    .post('/v1/chat/completions', (request, response) => {
      const { messages, response_format: format } = request.body as ChatRequest;
      const input = messages.find(({ role }) => role === 'user')?.content ?? '';
      const answer = ANSWERERS[format.json_schema.name];
      if (!answer) return void response.status(400).json({ error: { message: 'Unknown schema.' } });
      inputs = [...inputs, input].slice(-REMEMBERED_INPUTS);
      const planned = faults.findIndex(({ when }) => input.includes(when));
      reply(
        response,
        JSON.stringify(answer(input)),
        planned < 0 ? undefined : faults.splice(planned, 1)[0]?.fault,
      );
    });
}
