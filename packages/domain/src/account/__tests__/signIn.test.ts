import { emailSchema, signInCodeSchema } from '..';

describe('emailSchema', () => {
  it('trims the address and lowers its case', () => {
    expect(emailSchema.parse('  Skipper@Example.COM\n')).toBe('skipper@example.com');
  });

  it.each(["o'neill@example.com", 'crew+boat@mail.example.co.uk', 'a&b@example.com'])('accepts %s', address => {
    expect(emailSchema.parse(address)).toBe(address);
  });

  it.each(['', 'skipper', 'skipper@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'refuses %j',
    address => {
      expect(emailSchema.safeParse(address).success).toBe(false);
    },
  );
});

describe('signInCodeSchema', () => {
  it('removes the white space of a pasted code', () => {
    expect(signInCodeSchema.parse(' 012 345\n')).toBe('012345');
  });

  it.each(['12345', '1234567', '12345a'])('refuses %s', code => {
    expect(signInCodeSchema.safeParse(code).success).toBe(false);
  });
});
