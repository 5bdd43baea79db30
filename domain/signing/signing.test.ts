import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { AppError } from '../errors/AppError';
import { addMs, DAY_MS, HOUR_MS } from '../values/dates';
import { extendTrail, trailIsIntact } from './auditTrail';
import { correctAddress, expire, remind, send, voidRequest } from './senderSteps';
import { decline, sign, view } from './signerSteps';
import { progressOf } from './signerView';
import type { AuditEvent } from './records';
import type { Signing, Step, Visit } from './signing';

const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');
const SENT_AT = '2027-04-01T15:00:00.000Z';
const body = 'The rent is $1,200.00.';
const attempt = { body, shownHash: sha256(body), mark: { kind: 'typed', name: 'Ana' } } as const;
const after = (ms: number) => ({ at: addMs(SENT_AT, ms), ip: '203.0.113.7', device: 'Safari on iPhone' });

const sent = (tenantEmail = 'ana@example.test') =>
  send(
    {
      id: 'r',
      code: 'CODE',
      locale: 'en-US',
      sender: { name: 'Mo', email: 'mo@example.test' },
      lease: {
        id: 'l',
        managerId: 'm',
        title: 'Maple Duplex',
        timeZone: 'America/Chicago',
        assetType: 'apartment',
      },
      version: { id: 'v', number: 1, sha256: sha256(body) },
      invitees: [
        { name: 'Ana', email: tenantEmail, role: 'tenant', party: 'Ana' },
        { name: 'Ben', email: 'ben@example.test', role: 'guarantor', party: 'Ben' },
        { name: 'Mo', email: 'mo@example.test', role: 'lessor', party: 'Mo' },
      ],
    },
    after(0),
  );

function recorded(step: Step, earlier: AuditEvent[] = []) {
  const { events, trail } = extendTrail(step.request, step.happenings, sha256);
  return { request: { ...step.request, trail }, signers: step.signers, events: [...earlier, ...events] };
}

const completed = () =>
  ['r-1', 'r-2', 'r-3'].reduce(
    (state, id, index) => recorded(sign(state, id, attempt, after(index + 1), sha256), state.events),
    recorded(sent()),
  );

describe('signing', () => {
  it('invites one signer at a time, and never mails the manager a link', () => {
    const first = sign(sent(), 'r-1', attempt, after(1), sha256);
    expect(first.signers.map(({ status }) => status)).toEqual(['signed', 'sent', 'waiting']);
    const second = sign(first, 'r-2', attempt, after(2), sha256);
    expect(second.signers[2]).toMatchObject({ status: 'sent', inApp: true, delivery: null });
  });

  it('keeps a tenant’s link out of the manager’s mailbox', () => {
    expect(() => sent('mo@example.test')).toThrow('cannot go to you');
    expect(() => correctAddress(sent(), 'r-2', 'mo@example.test', after(1))).toThrow('cannot go to you');
  });

  it('can be signed until the 30th day is over', () => {
    expect(sign(sent(), 'r-1', attempt, after(30 * DAY_MS - 1), sha256).happenings).toHaveLength(2);
    expect(() => sign(sent(), 'r-1', attempt, after(30 * DAY_MS), sha256)).toThrow('expired');
  });

  it('reminds at most once an hour', () => {
    const reminded = remind(sent(), 'r-1', after(0));
    expect(() => remind(reminded, 'r-1', after(HOUR_MS - 1))).toThrow('less than an hour');
    expect(remind(reminded, 'r-1', after(HOUR_MS)).happenings).toHaveLength(1);
  });

  it('shows a signer nobody else’s address or device', () => {
    expect(JSON.stringify(progressOf(completed(), 'r-1', SENT_AT))).not.toMatch(/ben@|203\.0|Safari/);
  });

  it('keeps its order, its signatures and its trail through any history', () => {
    const actions: ((state: Signing, id: string, visit: Visit) => Step)[] = [
      ...Array(8).fill((state: Signing, id: string, visit: Visit) => sign(state, id, attempt, visit, sha256)),
      view,
      remind,
      (state, id, visit) => correctAddress(state, id, 'new@example.test', visit),
      (state, id, visit) => decline(state, id, 'No', visit),
      (state, _, visit) => voidRequest(state, '', visit),
      (state, _, visit) => expire(state, visit.at),
    ];
    const move = fc.tuple(fc.constantFrom(...actions), fc.constantFrom('r-1', 'r-2', 'r-3'), fc.nat(4));
    const outcomes = new Set();
    fc.assert(
      fc.property(fc.array(move, { minLength: 10, maxLength: 25 }), (moves) => {
        let state = recorded(sent());
        let elapsed = 0;
        for (const [act, id, days] of moves) {
          const before = state;
          try {
            state = recorded(act(state, id, after((elapsed += days * DAY_MS))), state.events);
          } catch (error) {
            expect(error).toBeInstanceOf(AppError);
          }
          const statuses = state.signers.map(({ status }) => `${status} `).join('');
          expect(statuses).toMatch(/^(signed )*((sent|viewed|declined) (waiting )*)?$/);
          expect(state.request.status === 'completed').toBe(statuses === 'signed signed signed ');
          if (before.request.status !== 'pending') expect(state).toEqual(before);
          expect(state.signers).toEqual(expect.arrayContaining(before.signers.filter((s) => s.signature)));
        }
        expect(trailIsIntact(state, state.events, sha256)).toBe(true);
        outcomes.add(state.request.status);
      }),
      { numRuns: 300 },
    );
    expect(outcomes).toEqual(new Set(['pending', 'completed', 'voided', 'expired']));
  });
});

describe('the audit trail', () => {
  const state = completed();

  it('shows any event that was changed or dropped', () => {
    for (const target of state.events) {
      const without = state.events.filter((event) => event !== target);
      expect(trailIsIntact(state, without, sha256)).toBe(false);
      for (const field of ['type', 'at', 'name', 'email', 'ip', 'device', 'detail']) {
        const altered = state.events.map((event) => (event === target ? { ...event, [field]: 'x' } : event));
        expect(trailIsIntact(state, altered, sha256)).toBe(false);
      }
    }
  });

  it('shows a swapped signature or document', () => {
    const forged = state.signers.map(({ signature, ...signer }) => ({
      ...signer,
      signature: signature && { ...signature, mark: { kind: 'typed', name: 'Eve' } as const },
    }));
    expect(trailIsIntact({ ...state, signers: forged }, state.events, sha256)).toBe(false);
    const request = { ...state.request, sha256: sha256('Another lease') };
    expect(trailIsIntact({ ...state, request }, state.events, sha256)).toBe(false);
  });
});
