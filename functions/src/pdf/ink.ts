export const INK = {
  navy: '#1E3E5F',
  gold: '#CCB88A',
  goldText: '#7D6543',
  text: '#1B2836',
  muted: '#5A6A7A',
  rule: '#DDD8CC',
  wash: '#F6F4EF',
};
