import * as v from 'valibot';
import { defineOperation, noOutput } from '../data/operation';

const deviceSchema = v.object({
  token: v.pipe(v.string(), v.regex(/^Expo(nent)?PushToken\[[^\]\s]{1,200}\]$/)),
});

export const registerDevice = defineOperation({
  name: 'registerDevice',
  access: 'member',
  perHour: 60,
  input: deviceSchema,
  output: noOutput,
});

export const forgetDevice = defineOperation({
  name: 'forgetDevice',
  access: 'signedIn',
  input: deviceSchema,
  output: noOutput,
});
